export { NewsItemScreen as default } from '@/features/news/screens/news-item-screen';
