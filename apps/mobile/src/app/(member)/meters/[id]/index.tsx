export { HistoryScreen as default } from '@/features/meters/screens/history-screen';
