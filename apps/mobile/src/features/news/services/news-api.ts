import type { NewsItem, NewsList } from '@kalitka/api-types';

import { getJson } from '@/shared/api/http-client';

export function fetchNews(cursor?: string): Promise<NewsList> {
  return getJson('/news', { cursor });
}

export function fetchNewsItem(itemId: string): Promise<NewsItem> {
  return getJson(`/news/${encodeURIComponent(itemId)}`);
}
