import type { VoteQuestion } from '@kalitka/api-types';
import type { ReactNode } from 'react';

import { Text } from '@/shared/components/ui/text';

import { formatQuestion } from '../lib/format-question';

/** A longer question is a paragraph, which is hard to read in bold. */
const MAX_BOLD_LENGTH = 200;

export function QuestionText({
  question,
  index,
}: {
  question: VoteQuestion;
  index: number;
}): ReactNode {
  return (
    <Text variant={question.text.length > MAX_BOLD_LENGTH ? 'body' : 'bodyStrong'}>
      {formatQuestion(question, index)}
    </Text>
  );
}
