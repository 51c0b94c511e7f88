import { useInfiniteQuery } from '@tanstack/react-query';

import { threadsQuery } from './queries';

/** Unread messages in all threads, loaded or not. */
export function useUnreadCount(): number {
  return useInfiniteQuery(threadsQuery).data?.pages[0]?.unreadCount ?? 0;
}
