import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { shareItemsById } from '@/shared/api/list-cache';
import { cursorPaging } from '@/shared/api/paging';

import { fetchMeters, fetchReadings } from '../services/meters-api';

export const metersQuery = queryOptions({ queryKey: ['meters'], queryFn: fetchMeters });

export const createReadingsQuery = (meterId: string) =>
  infiniteQueryOptions({
    queryKey: ['meters', meterId],
    queryFn: ({ pageParam }) => fetchReadings(meterId, pageParam),
    structuralSharing: shareItemsById,
    ...cursorPaging,
  });
