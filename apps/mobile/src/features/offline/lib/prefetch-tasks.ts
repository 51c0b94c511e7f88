import type { Meter } from '@kalitka/api-types';
import {
  hashKey,
  type InfiniteData,
  type QueryKey,
  replaceEqualDeep,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import { applicationsQuery } from '@/features/applications';
import {
  createAccrualHistoryQuery,
  createBreakdownQuery,
  createOutstandingAccrualsQuery,
  createPaymentsQuery,
  plotsQuery,
} from '@/features/billing';
import { createMessagesQuery, threadsQuery } from '@/features/messages';
import { createReadingsQuery, metersQuery } from '@/features/meters';
import { newsQuery } from '@/features/news';
import { closedVotesQuery, openVotesQuery } from '@/features/votes';
import { flattenPages } from '@/shared/api/paging';
import { queryClient } from '@/shared/api/query-client';

const RECENT_THREAD_COUNT = 3;

export type PrefetchTask = {
  /** Asked just before `fetch`, since a screen may have loaded the data meanwhile. */
  isNeeded: () => boolean;
  fetch: () => Promise<unknown>;
};

/** Everything that the cached plots, meters and threads lead to, the most useful at the plot first. */
export function listPrefetchTasks(): PrefetchTask[] {
  const plotIds = (queryClient.getQueryData(plotsQuery.queryKey) ?? []).map(({ id }) => id);
  const meters = queryClient.getQueryData(metersQuery.queryKey) ?? [];
  const threads = flattenPages(queryClient.getQueryData(threadsQuery.queryKey));
  return [
    ...meters.map(createReadingsTask),
    createFirstPageTask(openVotesQuery),
    createFirstPageTask(newsQuery),
    createFirstPageTask(threadsQuery),
    createFirstPageTask(createPaymentsQuery()),
    ...plotIds.map((plotId) => createFirstPageTask(createAccrualHistoryQuery(plotId))),
    createFirstPageTask(closedVotesQuery),
    {
      isNeeded: () => isOutdated(applicationsQuery.queryKey),
      fetch: () => queryClient.query(applicationsQuery),
    },
    ...plotIds.flatMap(createBreakdownTasks),
    // Payments has a plot filter only for a member with several plots.
    ...(plotIds.length > 1 ? plotIds : []).map((id) =>
      createFirstPageTask(createPaymentsQuery(id)),
    ),
    ...threads
      .slice(0, RECENT_THREAD_COUNT)
      .map(({ id }) => createFirstPageTask(createMessagesQuery(id))),
  ];
}

function createFirstPageTask<Page, Key extends QueryKey, Cursor>(
  options: UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, Key, Cursor>,
): PrefetchTask {
  return {
    isNeeded: () => isOutdated(options.queryKey),
    fetch: () => queryClient.infiniteQuery({ ...options, pages: 1 }),
  };
}

/** Skips a history that already starts with the meter's latest reading. */
function createReadingsTask(meter: Meter): PrefetchTask {
  const options = createReadingsQuery(meter.id);
  const { isNeeded, fetch } = createFirstPageTask(options);
  function matchesMeter(): boolean {
    const history = queryClient.getQueryData(options.queryKey);
    return history !== undefined && isDeepEqual(flattenPages(history)[0], meter.latestReading);
  }
  return { isNeeded: () => isNeeded() && !matchesMeter(), fetch };
}

/** Skips a breakdown whose accrual is unchanged, so that a reconnect does not cost a request for each. */
function createBreakdownTasks(plotId: string): PrefetchTask[] {
  const listKey = createOutstandingAccrualsQuery(plotId).queryKey;
  return (queryClient.getQueryData(listKey) ?? []).map((accrual) => {
    const options = createBreakdownQuery(accrual.id);
    return {
      isNeeded: () =>
        isOutdated(options.queryKey) &&
        !isDeepEqual(queryClient.getQueryData(options.queryKey)?.accrual, accrual),
      fetch: () => queryClient.query(options),
    };
  });
}

/** Missing or invalidated, and not left to a screen, which refetches what it shows by itself. */
function isOutdated(queryKey: QueryKey): boolean {
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  if (!query) return true;
  const { data, isInvalidated, fetchStatus } = query.state;
  return (data === undefined || isInvalidated) && fetchStatus === 'idle' && !query.isActive();
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}
