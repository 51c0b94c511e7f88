export { UnreadMessagesRow } from './components/unread-messages-row';
export { MessageRecovery } from './lib/interrupted-message';
export { applyMessageEvent } from './lib/message-cache';
export { createMessagesQuery, threadsQuery } from './lib/queries';
export { useUnreadCount } from './lib/use-unread-count';
