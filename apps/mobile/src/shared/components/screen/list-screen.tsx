import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/shared/components/ui/button';
import { useLocale } from '@/shared/i18n/use-locale';

import { QueryContent } from './query-content';
import { SavedDataBanner } from './saved-data-banner';
import { Screen, useBottomInset, useContentStyle } from './screen';
import { hasUsableData, type ScreenQuery } from './screen-query';
import { useRefreshControl } from './use-refresh-control';

export type PagedQuery = ScreenQuery & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
};

type ListScreenProps<Item> = {
  header: ReactNode;
  query: PagedQuery;
  items: Item[];
  /** Return a memoized row, so that a live update re-renders only the rows that changed. */
  renderItem: (item: Item, isLast: boolean) => ReactElement;
  empty: ReactNode;
  /** Filters and summaries that scroll with the list. */
  listHeader?: ReactNode;
  skeleton?: ReactNode;
  /** An action that stays below the list. Not for tab screens. */
  footer?: ReactNode;
};

/** A virtualized list with every state, paging and pull-to-refresh. */
export function ListScreen<Item extends { id: string }>({
  header,
  query,
  items,
  renderItem,
  empty,
  listHeader,
  skeleton,
  footer,
}: ListScreenProps<Item>): ReactNode {
  const contentStyle = useContentStyle();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();
  const shownItems = hasUsableData(query) ? items : [];
  return (
    <Screen header={header}>
      <FlatList
        data={shownItems}
        renderItem={({ item, index }) => renderItem(item, index === items.length - 1)}
        keyExtractor={(item) => item.id}
        initialNumToRender={12}
        windowSize={7}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={
          <View className="gap-3">
            <SavedDataBanner queries={[query]} />
            {listHeader}
          </View>
        }
        ListEmptyComponent={
          <View className="grow pt-2">
            <QueryContent query={query} skeleton={skeleton}>
              {() => empty}
            </QueryContent>
          </View>
        }
        ListFooterComponent={shownItems.length > 0 ? <NextPageButton query={query} /> : undefined}
      />
      {footer && (
        <View className="px-gutter pt-2" style={{ paddingBottom: bottomInset }}>
          {footer}
        </View>
      )}
    </Screen>
  );
}

/** For scrolling. After a failure only the button retries, so that an offline list does not loop. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage?.();
}

export function NextPageButton({ query }: { query: PagedQuery }): ReactNode {
  const { t } = useLocale();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('common.showMore')}
      variant="plain"
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage?.()}
    />
  );
}
