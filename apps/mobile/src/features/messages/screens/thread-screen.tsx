import type { ReactNode } from 'react';

export function ThreadScreen(): ReactNode {
  return null;
}
