import { isToday } from 'date-fns/isToday';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/shared/api/connectivity';
import { Notice } from '@/shared/components/ui/notice';
import { formatDate, formatTime } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';

import { hasUsableData, type ScreenQuery } from './screen-query';

/** Says how old the shown data is, when the phone is offline or a refresh has failed. */
export function SavedDataBanner({ queries }: { queries: ScreenQuery[] }): ReactNode {
  const { t, language } = useLocale();
  const isOnline = useIsOnline();
  const outdatedQueries = queries.filter(
    (query) => hasUsableData(query) && (!isOnline || query.error),
  );
  if (outdatedQueries.length === 0) return null;

  const savedAt = new Date(Math.min(...outdatedQueries.map((query) => query.dataUpdatedAt)));
  const time = t(isToday(savedAt) ? 'common.savedData.today' : 'common.savedData.earlier', {
    time: formatTime(savedAt.toISOString(), language),
    date: formatDate(savedAt.toISOString(), language),
  });
  return (
    <Notice
      tone="warning"
      icon={isOnline ? CloudAlert : WifiOff}
      text={t(isOnline ? 'common.savedData.failed' : 'common.savedData.offline', { time })}
    />
  );
}
