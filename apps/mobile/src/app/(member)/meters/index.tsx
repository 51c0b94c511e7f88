export { MetersScreen as default } from '@/features/meters/screens/meters-screen';
