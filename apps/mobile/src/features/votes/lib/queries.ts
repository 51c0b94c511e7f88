import type { Vote, VoteStatus } from '@kalitka/api-types';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { seedFromLists, shareItemsById } from '@/shared/api/list-cache';
import { cursorPaging } from '@/shared/api/paging';

import { fetchVote, fetchVotes } from '../services/votes-api';

const createVotesQuery = (status: VoteStatus) =>
  infiniteQueryOptions({
    queryKey: ['votes', status],
    queryFn: ({ pageParam }) => fetchVotes(status, pageParam),
    structuralSharing: shareItemsById,
    ...cursorPaging,
  });

export const openVotesQuery = createVotesQuery('open');
export const closedVotesQuery = createVotesQuery('closed');

export const createVoteQuery = (voteId: string) =>
  queryOptions({
    queryKey: ['votes', 'detail', voteId],
    queryFn: () => fetchVote(voteId),
    ...seedFromLists<Vote>(voteId, [openVotesQuery.queryKey, closedVotesQuery.queryKey]),
  });
