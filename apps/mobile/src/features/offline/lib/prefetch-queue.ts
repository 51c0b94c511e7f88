import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/query-client';
import { isUnreachable } from '@/shared/api/request-error';
import { sessionStore } from '@/shared/session/session';

import { listPrefetchTasks, type PrefetchTask } from './prefetch-tasks';

/** Leaves most of a weak link to the screen that the member is looking at. */
export const MAX_CONCURRENT_REQUESTS = 2;
const COALESCE_DELAY_MS = 300;

/** Fetches what is missing or outdated, now and after every change to the cache. Returns a function that stops. */
export function startPrefetchQueue(): () => void {
  const session = sessionStore.get();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isBusy = false;
  let hasCacheChanged = false;

  const canFetch = (): boolean =>
    !isStopped && sessionStore.get() === session && onlineManager.isOnline();

  function schedulePass(): void {
    hasCacheChanged = true;
    if (isBusy || isStopped) return;
    isBusy = true;
    timer = setTimeout(() => void runPass(), COALESCE_DELAY_MS);
  }

  async function runPass(): Promise<void> {
    hasCacheChanged = false;
    const tasks = listPrefetchTasks();
    await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, () => runTasks(tasks)));
    isBusy = false;
    if (hasCacheChanged) schedulePass();
  }

  async function runTasks(tasks: PrefetchTask[]): Promise<void> {
    for (let task = tasks.shift(); task && canFetch(); task = tasks.shift()) {
      try {
        if (task.isNeeded()) await task.fetch();
      } catch (error) {
        // The link is down. The next response to any request starts another pass.
        if (isUnreachable(error)) return;
      }
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.meta?.isTransient) return;
    if (event.action.type === 'success' || event.action.type === 'invalidate') schedulePass();
  });
  schedulePass();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
