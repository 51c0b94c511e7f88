import type { Vote } from '@kalitka/api-types';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { formatDate, formatDateTime, formatTime } from '@/shared/format/dates';
import type { Language } from '@/shared/i18n/i18n';

import type { VotePhase } from './vote-rules';

const MAX_COUNTDOWN_DAYS = 14;

/** When the vote begins, closes or closed; a near closing time is counted down. */
export function describePeriod(
  { opensAt, closesAt }: Vote,
  phase: VotePhase,
  t: TFunction,
  language: Language,
): string {
  if (phase === 'upcoming') {
    return t('votes.period.begins', { date: formatDateTime(opensAt, language) });
  }
  const date = formatDate(closesAt, language);
  if (phase !== 'open') return t('votes.period.closed', { date });

  const time = formatTime(closesAt, language);
  const dayCount = differenceInCalendarDays(Date.parse(closesAt), Date.now());
  if (dayCount <= 0) return t('votes.period.closesToday', { time });
  if (dayCount === 1) return t('votes.period.closesTomorrow', { time });
  if (dayCount <= MAX_COUNTDOWN_DAYS) return t('votes.period.closesInDays', { count: dayCount });
  return t('votes.period.closesOn', { date });
}
