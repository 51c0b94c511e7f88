import type { Reading, ReadingRequest } from '@kalitka/api-types';

import { queryClient } from '@/shared/api/query-client';
import { RequestError } from '@/shared/api/request-error';

import { postReading } from '../services/meters-api';
import { createReadingsQuery, metersQuery } from './queries';

/** Posts the reading and puts it in the cache, so that it shows without waiting for a refetch. */
export async function sendReading(request: ReadingRequest): Promise<Reading> {
  try {
    const reading = await postReading(request);
    cacheReading(reading);
    return reading;
  } catch (error) {
    // The form's own checks passed, so a refusal means that the cached meter is outdated.
    if (error instanceof RequestError && error.kind === 'refused') {
      void queryClient.invalidateQueries({ queryKey: metersQuery.queryKey });
    }
    throw error;
  }
}

function cacheReading(reading: Reading): void {
  const isReplaced = ({ id, date, status }: Reading): boolean =>
    id === reading.id || (date === reading.date && status === 'sent');
  queryClient.setQueryData(metersQuery.queryKey, (meters) =>
    meters?.map((meter) =>
      meter.id === reading.meterId ? { ...meter, latestReading: reading } : meter,
    ),
  );
  queryClient.setQueryData(
    createReadingsQuery(reading.meterId).queryKey,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page, index) =>
          index === 0
            ? { ...page, items: [reading, ...page.items.filter((item) => !isReplaced(item))] }
            : page,
        ),
      },
  );
  // Writing marks both queries as fresh, and they may have missed other changes.
  void queryClient.invalidateQueries({ queryKey: metersQuery.queryKey });
}
