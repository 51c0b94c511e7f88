export { ThreadsScreen as default } from '@/features/messages/screens/threads-screen';
