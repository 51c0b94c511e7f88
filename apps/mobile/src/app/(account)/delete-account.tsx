export { DeleteAccountScreen as default } from '@/features/account/screens/delete-account-screen';
