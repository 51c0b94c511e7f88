import type { Message, Thread } from '@kalitka/api-types';

import { flattenPages } from '@/shared/api/paging';
import { queryClient } from '@/shared/api/query-client';

import { createMessagesQuery, createThreadQuery, threadsQuery } from './queries';

/** Shows a created message, from a live event or a response, without reloading its thread's pages. */
export function applyMessageEvent(message: Message): void {
  insertMessage(message);
  void refreshThreadList();
}

/** Lets a new thread open from the response that created it. */
export function cacheNewThread(thread: Thread): void {
  queryClient.setQueryData(createThreadQuery(thread.id).queryKey, thread);
  queryClient.setQueryData(createMessagesQuery(thread.id).queryKey, {
    pages: [{ items: [thread.lastMessage] }],
    pageParams: [undefined],
  });
  // The answer to a late retry can be a thread that already has more messages.
  void queryClient.invalidateQueries({ queryKey: ['threads'] });
}

/** Clears the thread's count at once; the refresh restores any message that arrived meanwhile. */
export function cacheThreadRead(threadId: string): void {
  queryClient.setQueryData(threadsQuery.queryKey, (data) => {
    const readCount = flattenPages(data).find(({ id }) => id === threadId)?.unreadCount;
    if (!data || !readCount) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      unreadCount: page.unreadCount - readCount,
      items: page.items.map((item) => (item.id === threadId ? { ...item, unreadCount: 0 } : item)),
    }));
    return { ...data, pages };
  });
  void refreshThreadList();
}

function refreshThreadList(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: threadsQuery.queryKey, exact: true });
}

function insertMessage(message: Message): void {
  const { queryKey } = createMessagesQuery(message.threadId);
  const state = queryClient.getQueryState(queryKey);
  if (!state || flattenPages(state.data).some(({ id }) => id === message.id)) return;

  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0
            ? { ...page, items: [message, ...page.items].sort(compareNewestFirst) }
            : page,
        ),
      },
  );
  // A request in flight would overwrite the message, and an outdated thread may lack earlier ones.
  if (state.fetchStatus === 'fetching' || state.isInvalidated) {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

function compareNewestFirst(a: Message, b: Message): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}
