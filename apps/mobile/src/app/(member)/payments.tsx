export { PaymentsScreen as default } from '@/features/billing/screens/payments-screen';
