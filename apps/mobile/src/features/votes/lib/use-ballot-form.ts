import type { Ballot, Choice, Vote } from '@kalitka/api-types';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { accountQuery } from '@/features/account';
import { updateListItem } from '@/shared/api/list-cache';
import { queryClient } from '@/shared/api/query-client';
import { RequestError } from '@/shared/api/request-error';
import { type FormSubmit, useFormSubmit } from '@/shared/forms/use-form-submit';

import { castBallot } from '../services/votes-api';
import { createVoteQuery, openVotesQuery } from './queries';
import type { ChoicesByQuestionId } from './vote-rules';

export type BallotForm = FormSubmit & {
  choices: ChoicesByQuestionId;
  selectChoice: (questionId: string, choice: Choice) => void;
  isReviewing: boolean;
  openReview: () => void;
  closeReview: () => void;
};

export function useBallotForm(vote: Vote): BallotForm {
  const form = useForm<{ choices: ChoicesByQuestionId }>({ defaultValues: { choices: {} } });
  const choices = useWatch({ control: form.control, name: 'choices' });
  const [isReviewing, setIsReviewing] = useState(false);

  const formSubmit = useFormSubmit(form, async (values) => {
    const answers = vote.questions.flatMap(({ id: questionId }) => {
      const choice = values.choices[questionId];
      return choice ? [{ questionId, choice }] : [];
    });
    try {
      // The server accepts an identical repeat, so a retry needs no client id.
      await cacheBallot(await castBallot({ voteId: vote.id, answers }));
      setIsReviewing(false);
    } catch (error) {
      if (error instanceof RequestError && error.kind === 'refused') refreshRestrictions();
      throw error;
    }
  });

  return {
    ...formSubmit,
    choices,
    selectChoice: (questionId, choice) =>
      form.setValue('choices', { ...form.getValues('choices'), [questionId]: choice }),
    isReviewing,
    openReview: () => {
      form.clearErrors();
      setIsReviewing(true);
    },
    closeReview: () => {
      // The sheet shows the result of the request in flight.
      if (!formSubmit.isSubmitting) setIsReviewing(false);
    },
  };
}

async function cacheBallot(ownBallot: Ballot): Promise<void> {
  const { queryKey } = createVoteQuery(ownBallot.voteId);
  // A response that left the server before the ballot would show the vote as unanswered again.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (vote) => vote && { ...vote, ownBallot });
  updateListItem<Vote>(openVotesQuery.queryKey, ownBallot.voteId, (vote) => ({
    ...vote,
    ownBallot,
  }));
  void queryClient.invalidateQueries({ queryKey: ['votes'] });
}

/** A refusal means that the vote or the account differs from its cached copy. */
function refreshRestrictions(): void {
  void queryClient.invalidateQueries({ queryKey: ['votes'] });
  void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
}
