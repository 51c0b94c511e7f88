import type { AccrualBreakdown } from '@kalitka/api-types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/ui/card';
import { Text } from '@/shared/components/ui/text';
import { formatDate, formatDateRange } from '@/shared/format/dates';
import { formatDecimal, formatMoney } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';
import { type ColorName, useTheme } from '@/shared/theme/theme';

/** The lines that add up to an accrual's outstanding sum, exactly as the board posted them. */
export function BreakdownCard({ breakdown }: { breakdown: AccrualBreakdown }): ReactNode {
  const { t, language } = useLocale();
  const { accrual, penalties, allocations, outstandingKop } = breakdown;
  return (
    <Card>
      <Line
        title={t(
          accrual.amountKop < 0 ? 'billing.accruals.recalculation' : 'billing.breakdown.accrued',
        )}
        details={[
          accrual.formulaText,
          ...accrual.formulaInputs.map(({ label, value, unit }) =>
            `${label}: ${value} ${unit}`.trim(),
          ),
        ]}
        amount={formatMoney(accrual.amountKop, language)}
      />
      {penalties.map(({ from, to, days, ratePct, baseKop, amountKop }, index) => (
        <Line
          key={index}
          title={t('billing.breakdown.penalty', { range: formatDateRange(from, to, language) })}
          details={[
            t('billing.breakdown.penaltyTerms', {
              count: days,
              rate: formatDecimal(ratePct, language),
            }),
            ...(baseKop === undefined
              ? []
              : [t('billing.breakdown.penaltyBase', { amount: formatMoney(baseKop, language) })]),
          ]}
          amount={`+${formatMoney(amountKop, language)}`}
          color="danger"
        />
      ))}
      {allocations.map(({ paymentId, date, source, amountKop }) => (
        <Line
          key={paymentId}
          title={t('billing.breakdown.payment', { date: formatDate(date, language) })}
          details={[source]}
          amount={formatMoney(-amountKop, language)}
          color="primary"
        />
      ))}
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="heading">
          {t(outstandingKop < 0 ? 'billing.breakdown.reducesDebt' : 'billing.breakdown.leftToPay')}
        </Text>
        <Text variant="heading">{formatMoney(outstandingKop, language)}</Text>
      </View>
    </Card>
  );
}

type LineProps = { title: string; details: string[]; amount: string; color?: ColorName };

function Line({ title, details, amount, color }: LineProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View accessible className="gap-0.5 border-b border-border pb-3">
      <View className={isLargeText ? '' : 'flex-row gap-3'}>
        <View className={isLargeText ? '' : 'flex-1'}>
          <Text variant="bodyStrong">{title}</Text>
        </View>
        <Text variant="bodyStrong" color={color}>
          {amount}
        </Text>
      </View>
      {details.map((detail, index) => (
        <Text key={index} variant="label" color="mutedText">
          {detail}
        </Text>
      ))}
    </View>
  );
}
