import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';
import { StackHeader } from '@/shared/components/screen/header';
import { ListScreen } from '@/shared/components/screen/list-screen';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { SegmentedControl } from '@/shared/components/ui/segmented-control';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';

import { AccrualRow } from '../components/accrual-row';
import { getAccrualStatus } from '../lib/debt';
import {
  createAccrualHistoryQuery,
  createOutstandingAccrualsQuery,
  plotsQuery,
} from '../lib/queries';

export function AccrualsScreen(): ReactNode {
  const { t } = useLocale();
  const { plotId, filter = 'all' } = useLocalSearchParams<{
    plotId: string;
    filter?: 'all' | 'unpaid';
  }>();
  const today = useToday();
  const plot = useQuery(plotsQuery).data?.find((candidate) => candidate.id === plotId);
  const history = useInfiniteQuery(createAccrualHistoryQuery(plotId));
  const outstanding = useQuery(createOutstandingAccrualsQuery(plotId));
  const isUnpaidOnly = filter === 'unpaid';
  return (
    <ListScreen
      header={
        <StackHeader
          title={joinDetails(
            t('billing.accruals.title'),
            plot && t('billing.plotShort', { number: plot.number }),
          )}
        />
      }
      query={isUnpaidOnly ? outstanding : history}
      items={isUnpaidOnly ? (outstanding.data ?? []) : flattenPages(history.data)}
      listHeader={
        <View className="pb-1">
          <SegmentedControl
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'unpaid', label: t('billing.accruals.unpaidFilter') },
            ]}
            selectedValue={filter}
            onSelect={(value) => router.setParams({ filter: value })}
          />
        </View>
      }
      renderItem={(accrual, isLast) => (
        <AccrualRow
          accrual={accrual}
          status={getAccrualStatus(accrual, plot, today)}
          isLast={isLast}
        />
      )}
      empty={
        <EmptyState
          icon={ReceiptText}
          title={t(isUnpaidOnly ? 'billing.accruals.noneUnpaid' : 'billing.accruals.empty')}
          text={t('billing.accruals.emptyText')}
        />
      }
    />
  );
}
