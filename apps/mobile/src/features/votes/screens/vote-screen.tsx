import type { ReactNode } from 'react';

export function VoteScreen(): ReactNode {
  return null;
}
