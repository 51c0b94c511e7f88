export const useUnreadCount = (): number => 0;
export const UnreadMessagesRow = (): null => null;
export { applyMessageEvent } from './lib/message-cache';
export { createMessagesQuery, threadsQuery } from './lib/queries';
