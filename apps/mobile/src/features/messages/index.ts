export { UnreadMessagesRow } from './components/unread-messages-row';
export { applyMessageEvent } from './lib/message-cache';
export { createMessagesQuery, threadsQuery } from './lib/queries';
export { useUnreadCount } from './lib/use-unread-count';
