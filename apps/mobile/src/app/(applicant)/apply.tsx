export { ApplyScreen as default } from '@/features/applications/screens/apply-screen';
