import { useState } from 'react';

import type { ScreenQuery } from './screen-query';

/**
 * Returns the query's error, and keeps returning it during the next attempt. TanStack Query clears the
 * error of a query without data on every refetch, which would bring the skeleton back each time.
 */
export function useLastError({ error, errorUpdateCount, isFetching }: ScreenQuery): Error | null {
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);
  return error ?? (isFetching && errorUpdateCount > 0 ? lastError : null);
}
