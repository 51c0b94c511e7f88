export { PrivacyScreen as default } from '@/features/account/screens/privacy-screen';
