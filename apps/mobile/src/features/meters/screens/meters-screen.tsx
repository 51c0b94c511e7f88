import type { ReactNode } from 'react';

export function MetersScreen(): ReactNode {
  return null;
}
