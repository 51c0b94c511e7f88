import type { AssociationSummary, AssociationSummaryList } from '@kalitka/api-types';
import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { flattenPages } from '@/shared/api/paging';

import { applicationsQuery, ASSOCIATION_SEARCH_KEY } from './queries';

/** The API has no route for one association, so it comes from a search or an earlier application. */
export function useChosenAssociation(associationId: string): AssociationSummary | undefined {
  const queryClient = useQueryClient();
  const [association] = useState(() =>
    listCachedAssociations(queryClient).find(({ id }) => id === associationId),
  );
  return association;
}

function listCachedAssociations(queryClient: QueryClient): AssociationSummary[] {
  const searches = queryClient.getQueriesData<InfiniteData<AssociationSummaryList>>({
    queryKey: [ASSOCIATION_SEARCH_KEY],
  });
  const applications = queryClient.getQueryData(applicationsQuery.queryKey) ?? [];
  return [
    ...searches.flatMap(([, data]) => flattenPages(data)),
    ...applications.map(({ association }) => association),
  ];
}
