import type { ReactNode } from 'react';

export function ExtraPlotScreen(): ReactNode {
  return null;
}
