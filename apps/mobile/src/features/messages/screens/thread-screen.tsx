import type { Message } from '@kalitka/api-types';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { type FlatList, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { flattenPages } from '@/shared/api/paging';
import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { SavedDataBanner } from '@/shared/components/screen/saved-data-banner';
import { Screen, useBottomInset } from '@/shared/components/screen/screen';
import { hasUsableData } from '@/shared/components/screen/screen-query';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { useLocale } from '@/shared/i18n/use-locale';

import { Composer } from '../components/composer';
import { MessageList } from '../components/message-list';
import { createMessagesQuery, createThreadQuery } from '../lib/queries';
import { useReadReceipt } from '../lib/use-read-receipt';

/** The gap between the composer and an open keyboard, which covers the home bar's inset. */
const KEYBOARD_GAP = 8;

export function ThreadScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<Message>>(null);
  const thread = useQuery(createThreadQuery(id));
  const query = useInfiniteQuery(createMessagesQuery(id));
  const messages = flattenPages(query.data);
  useReadReceipt(messages);

  const header = <StackHeader title={thread.data?.subject ?? t('messages.title')} />;
  if (!hasUsableData(query)) {
    return (
      <ScrollScreen header={header}>
        <View className="grow justify-end">
          <QueryContent query={query} skeleton={<ThreadSkeleton />}>
            {() => null}
          </QueryContent>
        </View>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <KeyboardAvoidingView
        key={id}
        behavior="padding"
        keyboardVerticalOffset={KEYBOARD_GAP - bottomInset}
        style={{ flex: 1 }}
      >
        <View className="border-b border-border px-gutter pb-1">
          <SavedDataBanner queries={[query]} />
        </View>
        <View className="flex-1">
          <MessageList ref={listRef} messages={messages} query={query} />
        </View>
        <Composer threadId={id} onSent={() => listRef.current?.scrollToOffset({ offset: 0 })} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function ThreadSkeleton(): ReactNode {
  return (
    <>
      <View className="h-24 w-4/5 self-end rounded-input bg-muted" />
      <View className="h-20 w-3/4 rounded-input bg-muted" />
      <View className="h-14 w-1/2 self-end rounded-input bg-muted" />
    </>
  );
}
