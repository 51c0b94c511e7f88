export { NewsScreen as default } from '@/features/news/screens/news-screen';
