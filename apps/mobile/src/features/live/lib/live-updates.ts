import type { Message, ServerEvent } from '@kalitka/api-types';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { applyMessageEvent } from '@/features/messages';
import { expireSession } from '@/shared/session/session';

import { LiveConnection } from './live-connection';
import { RefreshQueue } from './refresh-queue';

/**
 * A refetch that starts once the socket is ready misses nothing, so one round of requests is enough.
 * If the socket takes longer than this, the refetch goes ahead without it.
 */
const READY_TIMEOUT_MS = 1500;

/** Keeps the cache current while the app is in the foreground and online. Returns a function that stops. */
export function startLiveUpdates(apiUrl: string, token: string): () => void {
  const refreshQueue = new RefreshQueue();
  let readyTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshAll(): void {
    clearTimeout(readyTimer);
    refreshQueue.refreshNow();
  }

  const connection = new LiveConnection({
    url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`,
    token,
    onReady: refreshAll,
    onEvent: (event) => applyEvent(event, refreshQueue),
    onUnauthorized: () => void expireSession(),
  });

  function disconnect(): void {
    clearTimeout(readyTimer);
    connection.close();
  }

  function updateConnection(): void {
    disconnect();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    connection.open();
    readyTimer = setTimeout(refreshAll, READY_TIMEOUT_MS);
  }

  const unsubscribers = [
    onlineManager.subscribe(updateConnection),
    focusManager.subscribe(updateConnection),
  ];
  updateConnection();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    disconnect();
    refreshQueue.clear();
  };
}

function applyEvent(event: ServerEvent, refreshQueue: RefreshQueue): void {
  switch (event.type) {
    case 'accrual.created':
      return refreshQueue.add('accruals');
    case 'application.changed':
      return refreshQueue.add('applications');
    case 'vote.changed':
      return refreshQueue.add('votes');
    case 'message.created':
      return applyMessageEvent(event.record as Message);
    case 'resource.changed':
      return event.resource && refreshQueue.add(event.resource);
  }
}
