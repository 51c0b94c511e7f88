export { ProfileButton } from './components/profile-button';
export { accountQuery, useAccount, useToday } from './lib/use-account';
export const EmailConfirmationNotice = (): null => null;
