export { AccrualScreen as default } from '@/features/billing/screens/accrual-screen';
