import type { Vote } from '@kalitka/api-types';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import VoteIcon from 'lucide-react-native/icons/vote';
import { memo, type ReactNode } from 'react';

import { Badge } from '@/shared/components/ui/badge';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';

import { describePeriod } from '../lib/describe-period';
import { useVotePhase } from '../lib/use-vote-phase';

type VoteRowProps = {
  vote: Vote;
  canVote: boolean;
  isLast: boolean;
  /** Outside the list of votes, the row says that it is a vote and has no badge. */
  isSummary?: boolean;
};

export const VoteRow = memo(function VoteRow({
  vote,
  canVote,
  isLast,
  isSummary = false,
}: VoteRowProps): ReactNode {
  const { t, language } = useLocale();
  const phase = useVotePhase(vote);
  const isVoted = phase !== 'closed' && vote.ownBallot !== undefined;
  const isAwaitingBallot = phase === 'open' && canVote && !isVoted;
  const period = describePeriod(vote, phase, t, language);

  function renderBadge(): ReactNode {
    if (isVoted) return <Badge label={t('votes.voted')} tone="primary" />;
    if (isAwaitingBallot) return <Badge label={t('votes.notVoted')} tone="warning" />;
    if (phase !== 'closed') return undefined;
    return vote.quorumMet ? (
      <Badge label={t('votes.results.quorumMet')} tone="primary" />
    ) : (
      <Badge label={t('votes.results.quorumNotMet')} />
    );
  }

  return (
    <Row
      leading={
        isVoted ? (
          <IconTile icon={Check} tone="primary" />
        ) : (
          <IconTile icon={VoteIcon} tone={isAwaitingBallot ? 'warning' : 'neutral'} />
        )
      }
      title={vote.title}
      titleLines={3}
      subtitle={
        isSummary
          ? joinDetails(t(isVoted ? 'votes.voted' : 'votes.voteTitle'), period)
          : joinDetails(t('votes.questionCount', { count: vote.questions.length }), period)
      }
      trailing={isSummary ? undefined : renderBadge()}
      hasChevron={isSummary}
      isLast={isLast}
      onPress={() => router.navigate({ pathname: '/votes/[id]', params: { id: vote.id } })}
    />
  );
});
