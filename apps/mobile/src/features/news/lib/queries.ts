import type { NewsItem } from '@kalitka/api-types';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { seedFromLists, shareItemsById } from '@/shared/api/list-cache';
import { cursorPaging } from '@/shared/api/paging';

import { fetchNews, fetchNewsItem } from '../services/news-api';

export const newsQuery = infiniteQueryOptions({
  queryKey: ['news'],
  queryFn: ({ pageParam }) => fetchNews(pageParam),
  structuralSharing: shareItemsById,
  ...cursorPaging,
});

export const createNewsItemQuery = (itemId: string) =>
  queryOptions({
    queryKey: ['news', 'detail', itemId],
    queryFn: () => fetchNewsItem(itemId),
    ...seedFromLists<NewsItem>(itemId, [newsQuery.queryKey]),
  });
