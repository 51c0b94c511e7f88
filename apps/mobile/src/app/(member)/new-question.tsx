export { NewQuestionScreen as default } from '@/features/messages/screens/new-question-screen';
