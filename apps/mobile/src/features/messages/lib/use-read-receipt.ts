import type { Message } from '@kalitka/api-types';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/shared/api/connectivity';

import { markThreadRead } from '../services/messages-api';
import { cacheThreadRead } from './message-cache';

const subscribeToForeground = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** Marks the board's newest message in `messages` as read, while the member can see the thread. */
export function useReadReceipt(messages: Message[]): void {
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  const isOnline = useIsOnline();
  const lastReply = messages.find(({ author }) => author === 'board');
  // A failure is not shown: the count stays, and the next visit clears it.
  const { mutate: sendReceipt } = useMutation({
    mutationFn: ({ threadId, id }: Message) => markThreadRead(threadId, id),
    onSuccess: (_, { threadId }) => cacheThreadRead(threadId),
  });

  useEffect(() => {
    if (lastReply && isScreenFocused && isInForeground && isOnline) sendReceipt(lastReply);
  }, [lastReply, isScreenFocused, isInForeground, isOnline, sendReceipt]);
}
