import type { Resource } from '@kalitka/api-types';
import type { Query } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/query-client';

const COALESCE_DELAY_MS = 200;

const allResources: Resource[] = [
  'me',
  'plots',
  'accruals',
  'payments',
  'applications',
  'meters',
  'votes',
  'news',
  'threads',
];

/** What else a change to a resource makes outdated. */
const dependentResources: Partial<Record<Resource, Resource[]>> = {
  me: allResources,
  plots: ['accruals', 'payments', 'meters'],
  accruals: ['plots'],
  payments: ['plots', 'accruals'],
};

/** Turns a burst of changes into one refetch of each affected query. */
export class RefreshQueue {
  private readonly pendingResources = new Set<Resource>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  add(resource: Resource): void {
    [resource, ...(dependentResources[resource] ?? [])].forEach((name) =>
      this.pendingResources.add(name),
    );
    this.timer ??= setTimeout(() => this.refreshNow([...this.pendingResources]), COALESCE_DELAY_MS);
  }

  refreshNow(resources: Resource[] = allResources): void {
    this.clear();
    const predicate = ({ queryKey, meta }: Query): boolean =>
      resources.includes(queryKey[0] as Resource) && !meta?.isTransient;
    // A request in flight may have read the old state. Cancelling it would starve a weak link, so
    // it finishes and is then repeated.
    for (const { queryKey, promise } of queryClient
      .getQueryCache()
      .findAll({ predicate, fetchStatus: 'fetching' })) {
      void promise?.then(
        () => queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }),
        () => undefined,
      );
    }
    void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  }

  clear(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.pendingResources.clear();
  }
}
