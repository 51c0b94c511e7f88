import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAccount } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';

import { openVotesQuery } from '../lib/queries';
import { sortByUrgency } from '../lib/vote-rules';
import { VoteRow } from './vote-row';

/** Home's rows. `isLast` says that no other row follows them. */
export function OpenVoteRows({ isLast }: { isLast: boolean }): ReactNode {
  const canVote = useAccount().data?.canVote ?? false;
  const votes = sortByUrgency(flattenPages(useInfiniteQuery(openVotesQuery).data));
  return votes.map((vote, index) => (
    <VoteRow
      key={vote.id}
      vote={vote}
      canVote={canVote}
      isLast={isLast && index === votes.length - 1}
      isSummary
    />
  ));
}
