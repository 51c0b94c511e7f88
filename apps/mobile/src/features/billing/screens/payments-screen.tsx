import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';
import { StackHeader } from '@/shared/components/screen/header';
import { ListScreen } from '@/shared/components/screen/list-screen';
import { hasUsableData } from '@/shared/components/screen/screen-query';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { Notice } from '@/shared/components/ui/notice';
import { Section } from '@/shared/components/ui/section';
import { formatDate } from '@/shared/format/dates';
import { formatMoney } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';

import { PaymentRow } from '../components/payment-row';
import { PlotTabs } from '../components/plot-tabs';
import { groupPaymentsByYear } from '../lib/payment-entries';
import { createPaymentsQuery, plotsQuery } from '../lib/queries';

export function PaymentsScreen(): ReactNode {
  const { t, language } = useLocale();
  const [selectedPlotId, setSelectedPlotId] = useState<string>();
  const plots = useQuery(plotsQuery).data ?? [];
  const plotId = plots.find((plot) => plot.id === selectedPlotId)?.id;
  const payments = useInfiniteQuery(createPaymentsQuery(plotId));
  const cutoffDate = useAccount().data?.association?.paymentsCutoffDate;
  return (
    <ListScreen
      header={<StackHeader title={t('billing.payments.title')} />}
      query={payments}
      items={groupPaymentsByYear(
        flattenPages(payments.data),
        payments.data?.pages[0]?.yearTotals ?? [],
      )}
      listHeader={
        <>
          <PlotTabs
            plots={plots}
            selectedPlotId={plotId}
            allLabel={t('billing.payments.allPlots')}
            onSelect={setSelectedPlotId}
          />
          {!!cutoffDate && hasUsableData(payments) && (
            <Notice
              icon={CalendarCheck}
              text={t('billing.payments.cutoff', { date: formatDate(cutoffDate, language) })}
            />
          )}
        </>
      }
      renderItem={({ payment, yearTotal, isLastOfYear }) => (
        <>
          {yearTotal && (
            <View className="pt-2">
              <Section
                title={String(yearTotal.year)}
                detail={t('billing.payments.yearTotal', {
                  amount: formatMoney(yearTotal.amountKop, language),
                })}
              />
            </View>
          )}
          <PaymentRow
            payment={payment}
            plotNumber={plots.find((plot) => plot.id === payment.plotId)?.number}
            isLast={isLastOfYear}
          />
        </>
      )}
      empty={
        <EmptyState
          icon={ReceiptText}
          title={t('billing.payments.empty')}
          text={t('billing.payments.emptyText')}
          action={{
            label: t('billing.pay'),
            onPress: () => router.navigate({ pathname: '/pay', params: { plotId } }),
          }}
        />
      }
    />
  );
}
