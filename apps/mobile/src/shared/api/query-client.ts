import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode, RequestError } from './request-error';

const TRANSIENT_STALE_TIME_MS = 60_000;
const RETRY_DELAY_MS = 500;

/**
 * A query key starts with the API's `Resource` name, by which live events invalidate it.
 * A query with `meta: { isTransient: true }` is neither invalidated nor saved on the phone.
 */
export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error) => {
      // The board has removed the member from the register; the account decides the next screen.
      if (hasErrorCode(error, 'members_only'))
        void queryClient.invalidateQueries({ queryKey: ['me'] });
    },
  }),
  defaultOptions: {
    queries: {
      // Live updates invalidate data when it changes, and everything after each reconnect.
      staleTime: ({ meta }) => (meta?.isTransient ? TRANSIENT_STALE_TIME_MS : Infinity),
      // Data must outlast a winter without a signal; the persisted copy has its own size limit.
      gcTime: Infinity,
      // An offline request fails with a cause that the screen can show, instead of pausing.
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failureCount, error) =>
        failureCount === 0 && error instanceof RequestError && error.kind === 'connection',
      retryDelay: RETRY_DELAY_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
