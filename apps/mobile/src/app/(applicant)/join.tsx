export { JoinScreen as default } from '@/features/applications/screens/join-screen';
