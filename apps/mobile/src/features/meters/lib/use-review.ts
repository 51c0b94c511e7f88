import type { Meter } from '@kalitka/api-types';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useToday } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';

import { createReadingsQuery } from './queries';
import { createReview, type Review } from './review';
import type { ReadingForm } from './use-reading-form';

type ReviewStep = {
  /** Submits the form, or first opens the review of a value that needs one. */
  requestSubmit: ReadingForm['submit'];
  review: Review | undefined;
  isOpen: boolean;
  confirm: () => void;
  close: () => void;
};

export function useReview(meter: Meter, form: ReadingForm): ReviewStep {
  const today = useToday();
  const history = flattenPages(useInfiniteQuery(createReadingsQuery(meter.id)).data);
  const [pendingOptions, setPendingOptions] = useState<{ includesPhoto: boolean }>();
  const [confirmedReview, setConfirmedReview] = useState<Review>();
  const { value } = form.parsed;
  const review = value === undefined ? undefined : createReview({ value, meter, history, today });
  // A retry does not repeat a question that the member has answered.
  const isConfirmed =
    review?.value === confirmedReview?.value &&
    review?.replacedReading?.id === confirmedReview?.replacedReading?.id;

  return {
    requestSubmit: (options) => {
      Keyboard.dismiss();
      if (review && !isConfirmed) setPendingOptions(options);
      else form.submit(options);
    },
    review,
    isOpen: pendingOptions !== undefined,
    confirm: () => {
      setConfirmedReview(review);
      setPendingOptions(undefined);
      if (pendingOptions) form.submit(pendingOptions);
    },
    close: () => setPendingOptions(undefined),
  };
}
