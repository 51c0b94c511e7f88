import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { SkeletonShape } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';

import { VoteBallot } from '../components/vote-ballot';
import { VoteResults } from '../components/vote-results';
import { createVoteQuery } from '../lib/queries';

export function VoteScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vote = useQuery(createVoteQuery(id));
  const isClosed = vote.data?.status === 'closed';
  return (
    <ScrollScreen
      header={<StackHeader title={t(isClosed ? 'votes.results.title' : 'votes.voteTitle')} />}
      queries={[vote]}
    >
      <QueryContent query={vote} skeleton={<VoteSkeleton />}>
        {(data) => (isClosed ? <VoteResults vote={data} /> : <VoteBallot key={id} vote={data} />)}
      </QueryContent>
    </ScrollScreen>
  );
}

function VoteSkeleton(): ReactNode {
  return (
    <>
      <SkeletonShape shape="caption" />
      <SkeletonShape shape="amount" />
      <SkeletonShape shape="caption" />
      <SkeletonShape shape="pill" />
      <SkeletonShape shape="caption" />
      <SkeletonShape shape="pill" />
    </>
  );
}
