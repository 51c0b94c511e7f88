import type { PeriodKind } from '@kalitka/api-types';
import { format } from 'date-fns/format';
import { getQuarter } from 'date-fns/getQuarter';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

import { i18n, type Language } from '@/shared/i18n/i18n';

/** An API date or timestamp. A date is read as local midnight, so it never shifts by a day. */
type IsoString = string;

const MS_PER_MINUTE = 60_000;
const dateLocales = { en: enGB, ru };

/** Formats with a date-fns pattern. Russian month abbreviations lose their final point. */
export function formatPattern(value: IsoString, pattern: string, language: Language): string {
  return format(parseISO(value), pattern, { locale: dateLocales[language] }).replace(
    /(?<=[а-я])\./g,
    '',
  );
}

/** "25 Dec", with the year unless it is the current one. */
export function formatDate(value: IsoString, language: Language): string {
  return formatPattern(
    value,
    isThisYear(parseISO(value)) ? 'd\u00A0MMM' : 'd\u00A0MMM\u00A0yyyy',
    language,
  );
}

/** "Today", "Yesterday" or the date. */
export function formatDay(value: IsoString, language: Language): string {
  if (isToday(parseISO(value))) return i18n.t('common.today', { lng: language });
  if (isYesterday(parseISO(value))) return i18n.t('common.yesterday', { lng: language });
  return formatDate(value, language);
}

export function formatTime(value: IsoString, language: Language): string {
  return formatPattern(value, 'HH:mm', language);
}

export function formatDateTime(value: IsoString, language: Language): string {
  return `${formatDate(value, language)}, ${formatTime(value, language)}`;
}

/** "16–30 Nov", or "16 Nov – 3 Dec" across months. */
export function formatDateRange(from: IsoString, to: IsoString, language: Language): string {
  if (from === to) return formatDate(to, language);
  return isSameMonth(parseISO(from), parseISO(to))
    ? `${formatPattern(from, 'd', language)}–${formatDate(to, language)}`
    : `${formatDate(from, language)} – ${formatDate(to, language)}`;
}

/** "Oct 2026", "Q4 2026" or "2026". */
export function formatPeriod(period: IsoString, kind: PeriodKind, language: Language): string {
  const year = formatPattern(period, 'yyyy', language);
  if (kind === 'year') return year;
  if (kind === 'quarter') {
    return i18n.t('common.quarter', { quarter: getQuarter(parseISO(period)), year, lng: language });
  }
  const month = formatPattern(period, language === 'ru' ? 'LLLL' : 'LLL', language);
  return `${month.charAt(0).toUpperCase()}${month.slice(1)}\u00A0${year}`;
}

/** Today's date, as the API writes dates, at the given offset from UTC. */
export function getDateAtOffset(utcOffsetMinutes: number): string {
  return new Date(Date.now() + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 10);
}
