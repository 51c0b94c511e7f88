import type { ReactNode } from 'react';

export function ThreadsScreen(): ReactNode {
  return null;
}
