import type { ReactNode } from 'react';

export function NewQuestionScreen(): ReactNode {
  return null;
}
