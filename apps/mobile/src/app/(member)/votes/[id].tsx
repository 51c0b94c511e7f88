export { VoteScreen as default } from '@/features/votes/screens/vote-screen';
