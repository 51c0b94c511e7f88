import type { Vote } from '@kalitka/api-types';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/features/account';
import { DiscardGuard } from '@/shared/components/screen/discard-guard';
import { ScreenActions } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { ErrorNotice, Notice } from '@/shared/components/ui/notice';
import { Text } from '@/shared/components/ui/text';
import { formatDateTime } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';

import { useBallotForm } from '../lib/use-ballot-form';
import { useVotePhase } from '../lib/use-vote-phase';
import { getBallotChoices, getRestriction } from '../lib/vote-rules';
import { ChoiceGroup } from './choice-group';
import { QuestionText } from './question-text';
import { RestrictionNotice } from './restriction-notice';
import { ReviewSheet } from './review-sheet';
import { VoteHeading } from './vote-heading';

/** A vote without results: the form, or the member's own answers once they have voted. */
export function VoteBallot({ vote }: { vote: Vote }): ReactNode {
  const { t, language } = useLocale();
  const form = useBallotForm(vote);
  const phase = useVotePhase(vote);
  const restriction = getRestriction(phase, useAccount().data);
  const { ownBallot, questions } = vote;

  const isEditable = !ownBallot && !restriction;
  const choices = ownBallot ? getBallotChoices(ownBallot) : form.choices;
  const unansweredNumbers = questions.flatMap(({ id }, index) => (choices[id] ? [] : [index + 1]));
  const answeredCount = questions.length - unansweredNumbers.length;
  const hasUnsentAnswers = !ownBallot && answeredCount > 0;
  const missedDeadlineError =
    hasUnsentAnswers && phase === 'ended' && !form.isSubmitting
      ? t('votes.ballot.notSent')
      : undefined;

  return (
    <>
      <VoteHeading
        vote={vote}
        phase={phase}
        detail={
          isEditable
            ? t('votes.ballot.progress', { answered: answeredCount, count: questions.length })
            : undefined
        }
      />
      {ownBallot && (
        <Notice
          tone="primary"
          icon={CircleCheck}
          text={t('votes.ballot.accepted', { date: formatDateTime(ownBallot.castAt, language) })}
          isAlert={Object.keys(form.choices).length > 0}
        />
      )}
      {!ownBallot && restriction && <RestrictionNotice vote={vote} restriction={restriction} />}
      {questions.map((question, index) => (
        <View key={question.id} className="gap-3 border-t border-border pb-1 pt-4">
          <QuestionText question={question} index={index} />
          <ChoiceGroup
            label={question.text}
            selectedChoice={choices[question.id]}
            isDisabled={!isEditable}
            onSelect={(choice) => form.selectChoice(question.id, choice)}
          />
        </View>
      ))}
      <ScreenActions>
        {!form.isReviewing && <ErrorNotice message={missedDeadlineError} />}
        {isEditable && hasUnsentAnswers && unansweredNumbers.length > 0 && (
          <Text variant="label" color="mutedText" align="center">
            {t('votes.ballot.unanswered', { numbers: unansweredNumbers.join(', ') })}
          </Text>
        )}
        <Button
          label={t(ownBallot ? 'votes.ballot.submitted' : 'votes.ballot.submit')}
          icon={ownBallot && Check}
          isDisabled={!isEditable || unansweredNumbers.length > 0}
          onPress={form.openReview}
        />
      </ScreenActions>
      <ReviewSheet
        vote={vote}
        form={form}
        canSubmit={isEditable}
        error={missedDeadlineError ?? form.formError}
      />
      <DiscardGuard isActive={hasUnsentAnswers && phase !== 'ended'} />
    </>
  );
}
