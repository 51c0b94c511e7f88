import type { Plot } from '@kalitka/api-types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LargeAmount } from '@/shared/components/ui/amount';
import { Button } from '@/shared/components/ui/button';
import { DetailsText } from '@/shared/components/ui/details-text';
import { formatDecimal } from '@/shared/format/numbers';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

export function PlotSummary({ plot }: { plot: Plot }): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const isOverpaid = plot.debtKop < 0;
  return (
    <View className={`gap-3 pt-1 ${isLargeText ? '' : 'flex-row items-center'}`}>
      <View accessible className={isLargeText ? '' : 'flex-1'}>
        <DetailsText color="mutedText">
          {joinDetails(
            t('common.plot', { number: plot.number }),
            t('billing.area', { area: formatDecimal(plot.areaM2, language) }),
            t(isOverpaid ? 'billing.overpaid' : 'billing.debt'),
          )}
        </DetailsText>
        <LargeAmount amountKop={Math.abs(plot.debtKop)} color={isOverpaid ? 'primary' : 'text'} />
      </View>
      <Button
        label={t('billing.pay')}
        variant={plot.debtKop > 0 ? 'primary' : 'soft'}
        onPress={() => router.navigate({ pathname: '/pay', params: { plotId: plot.id } })}
      />
    </View>
  );
}
