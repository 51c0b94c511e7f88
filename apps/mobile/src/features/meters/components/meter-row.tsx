import type { Meter } from '@kalitka/api-types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/shared/components/ui/badge';
import { Row, type RowProps } from '@/shared/components/ui/row';
import { Text } from '@/shared/components/ui/text';
import { formatDay } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { formatQuantity } from '../lib/meter-labels';
import { openHistory } from '../lib/navigation';
import { MeterTile } from './meter-tile';
import { StatusBadge } from './status-badge';

type MeterRowProps = Pick<RowProps, 'isLast' | 'hasChevron'> & {
  meter: Meter;
  /** Shows that a draft is waiting, in place of the latest reading. */
  hasDraft?: boolean;
};

export function MeterRow({ meter, hasDraft = false, ...rowProps }: MeterRowProps): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  return (
    <Row
      {...rowProps}
      leading={<MeterTile meter={meter} />}
      title={t(`meters.types.${meter.type}`)}
      subtitle={t('meters.serial', { serial: meter.serial })}
      subtitleLines={isLargeText ? undefined : 1}
      trailing={
        hasDraft ? (
          <Badge label={t('meters.draft.badge')} tone="warning" />
        ) : (
          <LatestReading meter={meter} />
        )
      }
      onPress={() => openHistory(meter.id)}
    />
  );
}

function LatestReading({ meter }: { meter: Meter }): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const reading = meter.latestReading;
  const caption = reading ? formatDay(reading.date, language) : t('meters.noReading');
  return (
    <View className={`max-w-full gap-0.5 ${isLargeText ? 'items-start' : 'items-end'}`}>
      {reading && (
        <Text variant="bodyStrong">{formatQuantity(reading.value, meter.type, language)}</Text>
      )}
      {meter.archived ? (
        <Badge label={t('meters.archived')} />
      ) : reading && reading.status !== 'accepted' ? (
        <StatusBadge status={reading.status} />
      ) : (
        <Text variant="label" color="mutedText">
          {caption}
        </Text>
      )}
    </View>
  );
}
