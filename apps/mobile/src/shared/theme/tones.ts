import type { ColorName } from './theme';

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger' | 'info';

/** The soft fill and the foreground that tiles, badges and notices share. */
export const toneStyles: Record<Tone, { fillClassName: string; color: ColorName }> = {
  neutral: { fillClassName: 'bg-muted', color: 'mutedText' },
  primary: { fillClassName: 'bg-primary-soft', color: 'primary' },
  warning: { fillClassName: 'bg-warning-soft', color: 'warning' },
  danger: { fillClassName: 'bg-danger-soft', color: 'danger' },
  info: { fillClassName: 'bg-info-soft', color: 'info' },
};
