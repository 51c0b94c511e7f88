import type { ReactNode } from 'react';

export function VotesScreen(): ReactNode {
  return null;
}
