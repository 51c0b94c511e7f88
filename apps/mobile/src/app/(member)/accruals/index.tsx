export { AccrualsScreen as default } from '@/features/billing/screens/accruals-screen';
