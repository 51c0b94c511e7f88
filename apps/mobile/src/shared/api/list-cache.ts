import { type InfiniteData, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';

import { flattenPages } from './paging';
import { queryClient } from './query-client';

type Identified = { id: string };
type Pages<Item> = InfiniteData<{ items: Item[] }, unknown>;

type DetailOptions<Item> = {
  initialData: () => Item | undefined;
  initialDataUpdatedAt: () => number | undefined;
  staleTime: number;
  gcTime: number;
};

/**
 * Spread into the query of one record, so that it opens at once, and offline, from the newest of
 * the lists under `listKeys` that holds it. The query ends with its screen, so that a
 * later visit never prefers it to a newer list.
 */
export function seedFromLists<Item extends Identified>(
  id: string,
  listKeys: QueryKey[],
): DetailOptions<Item> {
  function findNewestCopy(): { item?: Item; updatedAt: number } | undefined {
    return listKeys
      .map((listKey) => queryClient.getQueryState<Pages<Item>>(listKey))
      .map((state) => ({
        item: flattenPages(state?.data).find((item) => item.id === id),
        updatedAt: state?.dataUpdatedAt ?? 0,
      }))
      .filter((copy) => copy.item !== undefined)
      .sort((a, b) => b.updatedAt - a.updatedAt)[0];
  }
  return {
    initialData: () => findNewestCopy()?.item,
    initialDataUpdatedAt: () => findNewestCopy()?.updatedAt,
    staleTime: 0,
    gcTime: 0,
  };
}

/** Replaces the item `id` in every loaded page with the result of `update`. */
export function updateListItem<Item extends Identified>(
  listKey: QueryKey,
  id: string,
  update: (item: Item) => Item,
): void {
  queryClient.setQueryData<Pages<Item>>(
    listKey,
    (data) => data && mapItems(data, (item) => (item.id === id ? update(item) : item)),
  );
}

/**
 * A `structuralSharing` function for a list that grows at its start. The default compares items by
 * index, so one new item would give every other item a new identity and re-render its row.
 */
export function shareItemsById(oldData: unknown, newData: unknown): unknown {
  const shareItem = createItemSharer(flattenPages(oldData as Pages<Identified> | undefined));
  return mapItems(newData as Pages<Identified>, shareItem);
}

/** The same for a list without pages. */
export function shareArrayById(oldData: unknown, newData: unknown): unknown {
  return (newData as Identified[]).map(
    createItemSharer((oldData as Identified[] | undefined) ?? []),
  );
}

function createItemSharer(oldItems: Identified[]): (item: Identified) => Identified {
  const oldItemsById = new Map(oldItems.map((item) => [item.id, item]));
  return (item) => replaceEqualDeep(oldItemsById.get(item.id), item);
}

function mapItems<Item>(data: Pages<Item>, convert: (item: Item) => Item): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(convert) })),
  };
}
