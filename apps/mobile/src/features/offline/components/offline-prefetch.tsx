import { useQueries, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { createOutstandingAccrualsQuery, plotsQuery } from '@/features/billing';
import { metersQuery, useDraftRecovery } from '@/features/meters';

import { startPrefetchQueue } from '../lib/prefetch-queue';

/**
 * Keeps on the phone what a member needs at the plot. Paying and submitting a reading depend on the
 * queries observed here, which every invalidation refetches at once; the rest waits in a queue.
 */
export function OfflinePrefetch(): ReactNode {
  const plots = useQuery(plotsQuery).data ?? [];
  useQuery({ ...metersQuery, notifyOnChangeProps: [] });
  useQueries({
    queries: plots.map(({ id }) => createOutstandingAccrualsQuery(id)),
    combine: ignoreResults,
  });
  useEffect(() => startPrefetchQueue(), []);
  useDraftRecovery();
  return null;
}

const ignoreResults = (): null => null;
