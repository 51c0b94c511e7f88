import type { Vote } from '@kalitka/api-types';
import type { ReactNode } from 'react';

import { useAccount } from '@/features/account';
import { Notice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';
import { openQuestion } from '@/shared/lib/navigation';

import { getBallotChoices } from '../lib/vote-rules';
import { QuestionResult } from './question-result';
import { QuorumCard } from './quorum-card';
import { VoteHeading } from './vote-heading';

/** Shows the figures only: whether a decision passed is for the minutes to say. */
export function VoteResults({ vote }: { vote: Vote }): ReactNode {
  const { t } = useLocale();
  const account = useAccount().data;
  const ownChoices = getBallotChoices(vote.ownBallot);
  // The server withholds the member's ballot from an unconfirmed account.
  const hasNotVoted = !vote.ownBallot && account?.emailConfirmed && account.canVote;
  const minutesRequest = {
    subject: t('votes.results.requestSubject'),
    text: t('votes.results.requestText', { title: vote.title }),
  };
  return (
    <>
      <VoteHeading
        vote={vote}
        phase="closed"
        detail={hasNotVoted ? t('votes.results.noOwnBallot') : undefined}
      />
      <QuorumCard vote={vote} />
      {vote.questions.map((question, index) => (
        <QuestionResult
          key={question.id}
          question={question}
          index={index}
          ownChoice={ownChoices[question.id]}
        />
      ))}
      <Notice
        text={t('votes.results.note')}
        action={{
          label: t('votes.results.requestMinutes'),
          onPress: () => openQuestion(minutesRequest.subject, minutesRequest.text),
        }}
      />
    </>
  );
}
