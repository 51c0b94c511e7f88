import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { cursorPaging } from '@/shared/api/paging';

import { fetchApplications, searchAssociations } from '../services/applications-api';

const SEARCH_GC_TIME_MS = 300_000;

export const applicationsQuery = queryOptions({
  queryKey: ['applications'],
  queryFn: fetchApplications,
});

export const createAssociationSearchQuery = (text: string) =>
  infiniteQueryOptions({
    queryKey: ['associations', text],
    queryFn: ({ pageParam }) => searchAssociations(text, pageParam),
    ...cursorPaging,
    gcTime: SEARCH_GC_TIME_MS,
    meta: { isTransient: true },
  });
