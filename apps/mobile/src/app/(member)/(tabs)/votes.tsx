export { VotesScreen as default } from '@/features/votes/screens/votes-screen';
