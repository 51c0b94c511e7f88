import type { AssociationSummary } from '@kalitka/api-types';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { flattenPages } from '@/shared/api/paging';
import type { PagedQuery } from '@/shared/components/screen/list-screen';

import { createAssociationSearchQuery } from './queries';

const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 300;

type AssociationSearch = {
  /** Undefined while `text` is too short to search for. */
  query: PagedQuery | undefined;
  associations: AssociationSummary[];
};

export function useAssociationSearch(text: string): AssociationSearch {
  const trimmedText = text.trim();
  const [debouncedText, setDebouncedText] = useState(trimmedText);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(trimmedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  const isEnabled = isSearchable(trimmedText) && isSearchable(debouncedText);
  const query = useInfiniteQuery({
    ...createAssociationSearchQuery(debouncedText),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  return isEnabled
    ? { query, associations: flattenPages(query.data) }
    : { query: undefined, associations: [] };
}

function isSearchable(text: string): boolean {
  return Array.from(text).length >= MIN_SEARCH_LENGTH;
}
