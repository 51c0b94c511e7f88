import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { cursorPaging } from '@/shared/api/paging';

import { fetchApplications, searchAssociations } from '../services/applications-api';

export const ASSOCIATION_SEARCH_KEY = 'associations';
const SEARCH_GC_TIME_MS = 300_000;

export const applicationsQuery = queryOptions({
  queryKey: ['applications'],
  queryFn: fetchApplications,
});

export const createAssociationSearchQuery = (text: string) =>
  infiniteQueryOptions({
    queryKey: [ASSOCIATION_SEARCH_KEY, text],
    queryFn: ({ pageParam }) => searchAssociations(text, pageParam),
    ...cursorPaging,
    gcTime: SEARCH_GC_TIME_MS,
    meta: { isTransient: true },
  });
