import type { Message } from '@kalitka/api-types';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode, Ref } from 'react';
import { FlatList } from 'react-native';

import {
  loadNextPage,
  NextPageButton,
  type PagedQuery,
} from '@/shared/components/screen/list-screen';
import { sizes } from '@/shared/theme/theme';

import { useInvertedRefreshControl } from '../lib/use-inverted-refresh-control';
import { MessageRow } from './message-row';

/** A new message scrolls into view only if the member is this near to the newest one. */
const visiblePosition = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
const contentStyle = { paddingHorizontal: sizes.gutter, paddingVertical: sizes.gutter / 2 };

type MessageListProps = {
  /** Newest first; the list is inverted, so the newest is at the bottom. */
  messages: Message[];
  query: PagedQuery;
  ref: Ref<FlatList<Message>>;
};

export function MessageList({ messages, query, ref }: MessageListProps): ReactNode {
  const refreshControl = useInvertedRefreshControl();
  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <MessageRow message={item} isFirstOfDay={isFirstOfDay(item, messages[index + 1])} />
      )}
      keyExtractor={(message) => message.id}
      initialNumToRender={12}
      windowSize={7}
      maintainVisibleContentPosition={visiblePosition}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={contentStyle}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageButton query={query} />}
    />
  );
}

function isFirstOfDay(message: Message, previousMessage: Message | undefined): boolean {
  return (
    !previousMessage ||
    !isSameDay(Date.parse(message.createdAt), Date.parse(previousMessage.createdAt))
  );
}
