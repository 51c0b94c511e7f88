import type { MessageList } from '@kalitka/api-types';
import type { InfiniteData } from '@tanstack/react-query';

import { fetchMessages } from '../services/messages-api';

/**
 * Messages never change, so refreshing a thread takes one request however many pages are loaded:
 * the newest page is joined to the cached one, whose cursor then leads to the other cached pages.
 */
export async function loadMessagePage(
  threadId: string,
  cursor: string | undefined,
  cached: InfiniteData<MessageList> | undefined,
): Promise<MessageList> {
  if (cursor) {
    return cached?.pages[cached.pageParams.indexOf(cursor)] ?? fetchMessages(threadId, cursor);
  }
  const newestPage = await fetchMessages(threadId);
  // A lone page is replaced, so that the stored first page does not grow without limit.
  const cachedPage = cached && cached.pages.length > 1 ? cached.pages[0] : undefined;
  const oldestId = newestPage.items[newestPage.items.length - 1]?.id;
  const overlapIndex = cachedPage?.items.findIndex(({ id }) => id === oldestId) ?? -1;
  if (!cachedPage || overlapIndex === -1) return newestPage;
  return {
    items: [...newestPage.items, ...cachedPage.items.slice(overlapIndex + 1)],
    nextCursor: cachedPage.nextCursor,
  };
}
