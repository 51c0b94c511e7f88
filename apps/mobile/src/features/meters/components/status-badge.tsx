import type { ReadingStatus } from '@kalitka/api-types';
import type { ReactNode } from 'react';

import { Badge } from '@/shared/components/ui/badge';
import { useLocale } from '@/shared/i18n/use-locale';
import type { Tone } from '@/shared/theme/tones';

const statusTones: Record<ReadingStatus, Tone> = {
  sent: 'info',
  accepted: 'primary',
  rejected: 'danger',
};

export function StatusBadge({ status }: { status: ReadingStatus }): ReactNode {
  const { t } = useLocale();
  return <Badge label={t(`meters.statuses.${status}`)} tone={statusTones[status]} />;
}
