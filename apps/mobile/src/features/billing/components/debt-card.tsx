import type { Plot } from '@kalitka/api-types';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LargeAmount } from '@/shared/components/ui/amount';
import { Button } from '@/shared/components/ui/button';
import { DetailsText } from '@/shared/components/ui/details-text';
import { Text } from '@/shared/components/ui/text';
import { formatMoney } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { summarizeDebts } from '../lib/debt';
import { DebtCardScenery } from './debt-card-scenery';

/** From 100,000 ₽ the amount needs the card's whole width. */
const WIDE_AMOUNT_KOP = 10_000_000;

export function DebtCard({ plots }: { plots: Plot[] }): ReactNode {
  const { t, language } = useLocale();
  const { fontScale } = useTheme();
  const { debtKop, overdueKop, advanceKop, overpaidKop } = summarizeDebts(plots);
  const hasSceneryDetails = fontScale <= 1 && debtKop < WIDE_AMOUNT_KOP;
  const lines = [
    overdueKop > 0
      ? t('billing.overdueSum', { amount: formatMoney(overdueKop, language) })
      : t(debtKop > 0 ? 'billing.nothingOverdue' : 'billing.noDebt'),
    advanceKop > 0 && t('billing.advance', { amount: formatMoney(advanceKop, language) }),
    overpaidKop > 0 && t('billing.overpaidSum', { amount: formatMoney(overpaidKop, language) }),
  ].filter((line) => line !== false);
  return (
    <View className="overflow-hidden rounded-card bg-brand">
      <DebtCardScenery hasDetails={hasSceneryDetails} />
      <View className="gap-4 p-5">
        <View accessible className={`gap-0.5 ${hasSceneryDetails ? 'pr-16' : ''}`}>
          <DetailsText color="onBrandMuted">
            {t('billing.totalDebt', { count: plots.length })}
          </DetailsText>
          <LargeAmount amountKop={debtKop} color="onBrand" kopeckColor="onBrandMuted" />
          {lines.map((line) => (
            <Text key={line} variant="label" color="onBrand">
              {line}
            </Text>
          ))}
        </View>
        <Button
          label={t('billing.pay')}
          icon={QrCode}
          variant="onBrand"
          onPress={() => router.navigate('/pay')}
        />
      </View>
    </View>
  );
}
