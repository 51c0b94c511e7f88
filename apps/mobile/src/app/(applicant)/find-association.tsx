export { FindAssociationScreen as default } from '@/features/applications/screens/find-association-screen';
