import type { MessageList, Thread } from '@kalitka/api-types';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { seedFromLists, shareItemsById } from '@/shared/api/list-cache';
import { cursorPaging } from '@/shared/api/paging';

import { fetchThread, fetchThreads } from '../services/messages-api';
import { loadMessagePage } from './load-message-page';

export const threadsQuery = infiniteQueryOptions({
  queryKey: ['threads'],
  queryFn: ({ pageParam }) => fetchThreads(pageParam),
  structuralSharing: shareItemsById,
  ...cursorPaging,
});

export const createThreadQuery = (threadId: string) =>
  queryOptions({
    queryKey: ['threads', 'detail', threadId],
    queryFn: () => fetchThread(threadId),
    ...seedFromLists<Thread>(threadId, [threadsQuery.queryKey]),
  });

export const createMessagesQuery = (threadId: string) =>
  infiniteQueryOptions({
    queryKey: ['threads', 'messages', threadId],
    queryFn: ({ client, queryKey, pageParam }): Promise<MessageList> =>
      loadMessagePage(threadId, pageParam, client.getQueryData(queryKey)),
    structuralSharing: shareItemsById,
    ...cursorPaging,
  });
