export { AccountDeletedNotice } from './components/account-deleted-notice';
export { AccountLocaleSync } from './components/account-locale-sync';
export { EmailConfirmationNotice } from './components/email-confirmation-notice';
export { BoardPhoneRow } from './components/board-phone-row';
export { ProfileButton } from './components/profile-button';
export { accountQuery, useAccount, useToday } from './lib/use-account';
export { useBoardPhone } from './lib/use-board-phone';
