export const useUnreadCount = (): number => 0;
export const UnreadMessagesRow = (): null => null;
