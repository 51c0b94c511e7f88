import type { VoteQuestion } from '@kalitka/api-types';

const SPACE_INSIDE_SUM = /(?<=\d) (?=\d{3}(?!\d)|₽)/g;

/** Numbers the question, and keeps a sum such as "1 500 ₽" on one line, where it cannot be misread. */
export function formatQuestion({ text }: VoteQuestion, index: number): string {
  return `${index + 1}. ${text.replace(SPACE_INSIDE_SUM, '\u00A0')}`;
}
