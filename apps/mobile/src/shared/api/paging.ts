import type { InfiniteData } from '@tanstack/react-query';

type Page<Item> = { items: Item[]; nextCursor?: string };

/** Spread into `infiniteQueryOptions` for any list of the API. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }): string | undefined => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
