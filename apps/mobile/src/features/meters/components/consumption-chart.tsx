import type { MeterType } from '@kalitka/api-types';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/shared/components/ui/button';
import { Card } from '@/shared/components/ui/card';
import { Sheet } from '@/shared/components/ui/sheet';
import { Text } from '@/shared/components/ui/text';
import { formatPattern, formatPeriod } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';

import { formatQuantity } from '../lib/meter-labels';
import type { MonthlyConsumption } from '../lib/monthly-consumption';
import { convertToDecimal } from '../lib/reading-value';
import { Figure } from './figure';

type ConsumptionChartProps = { months: MonthlyConsumption[]; type: MeterType };

/** The same figures are the chart's label for screen readers, and a list behind its button. */
export function ConsumptionChart({ months, type }: ConsumptionChartProps): ReactNode {
  const { t, language } = useLocale();
  const [isListOpen, setIsListOpen] = useState(false);
  const entries = months
    .flatMap(({ month, thousandths }) =>
      thousandths === undefined
        ? []
        : {
            month,
            label: formatPeriod(month, 'month', language),
            value: formatQuantity(convertToDecimal(thousandths), type, language),
          },
    )
    .reverse();
  const [latest] = entries;
  if (!latest) return null;

  const title = t('meters.chart.title');
  const description = entries.map(({ label, value }) => `${label}: ${value}`).join('; ');
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="label" color="mutedText">
            {t('meters.chart.used', { month: formatPattern(latest.month, 'LLLL yyyy', language) })}
          </Text>
          <Text variant="title">{latest.value}</Text>
        </View>
        <IconButton
          icon={List}
          label={title}
          variant="secondary"
          onPress={() => setIsListOpen(true)}
        />
      </View>
      <View accessible role="img" aria-label={`${title}. ${description}`}>
        <Bars months={months} />
      </View>
      <Sheet
        isVisible={isListOpen}
        title={title}
        text={t('meters.chart.note')}
        onClose={() => setIsListOpen(false)}
      >
        {entries.map(({ month, label, value }) => (
          <Figure key={month} label={label} value={value} />
        ))}
      </Sheet>
    </Card>
  );
}

function Bars({ months }: { months: MonthlyConsumption[] }): ReactNode {
  const { language } = useLocale();
  const peak = Math.max(1, ...months.map(({ thousandths = 0 }) => thousandths));
  return (
    <View className="flex-row justify-end gap-1.5">
      {months.map(({ month, thousandths }, index) => {
        const isLatest = index === months.length - 1;
        return (
          <View key={month} className="max-w-10 flex-1 items-center gap-1.5">
            <View className="h-24 justify-end self-stretch">
              {thousandths === undefined ? (
                <View className="h-0.5 rounded-bar bg-border" />
              ) : (
                <View
                  className={`min-h-1 rounded-bar bg-primary ${isLatest ? '' : 'opacity-30'}`}
                  style={{ height: `${(thousandths / peak) * 100}%` }}
                />
              )}
            </View>
            <Text variant="tab" color={isLatest ? 'text' : 'mutedText'}>
              {formatPattern(month, 'LLLLL', language)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
