export { SubmitReadingScreen as default } from '@/features/meters/screens/submit-reading-screen';
