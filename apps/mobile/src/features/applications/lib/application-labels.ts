import type { ApplicationStatus } from '@kalitka/api-types';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';

import { formatDay, formatTime } from '@/shared/format/dates';
import type { Language } from '@/shared/i18n/i18n';
import type { Tone } from '@/shared/theme/tones';

export const statusStyles: Record<ApplicationStatus, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warning' },
  approved: { icon: Check, tone: 'primary' },
  rejected: { icon: X, tone: 'danger' },
};

/** "Plot 31", or "Plots 31, 32" for a list. `plotNumbers` is free text. */
export function formatPlotNumbers(t: TFunction, plotNumbers: string): string {
  return t(/[,;]/.test(plotNumbers) ? 'common.plots' : 'common.plot', { number: plotNumbers });
}

/** "Today, 09:30". */
export function formatDayAndTime(timestamp: string, language: Language): string {
  return `${formatDay(timestamp, language)}, ${formatTime(timestamp, language)}`;
}
