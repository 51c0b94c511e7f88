import type { AccrualBreakdown, Plot } from '@kalitka/api-types';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '@/features/account';
import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { LargeAmount } from '@/shared/components/ui/amount';
import { Badge } from '@/shared/components/ui/badge';
import { Button } from '@/shared/components/ui/button';
import { DetailsText } from '@/shared/components/ui/details-text';
import { Notice } from '@/shared/components/ui/notice';
import { Section } from '@/shared/components/ui/section';
import { SkeletonShape } from '@/shared/components/ui/skeleton';
import { Text } from '@/shared/components/ui/text';
import { formatDate, formatPeriod } from '@/shared/format/dates';
import { formatMoney } from '@/shared/format/numbers';
import { joinDetails, truncateText } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { openQuestion } from '@/shared/lib/navigation';

import { statusTones } from '../components/accrual-row';
import { BreakdownCard } from '../components/breakdown-card';
import { getAccrualStatus, getPayableKop } from '../lib/debt';
import { createBreakdownQuery, plotsQuery } from '../lib/queries';

/** A longer item name does not fit the header, and is shown in the content instead. */
const MAX_HEADER_ITEM_LENGTH = 26;
/** Leaves room for the plot and the period within the limit of a subject. */
const MAX_SUBJECT_ITEM_LENGTH = 120;

const statusKeys = {
  recalculation: 'billing.accruals.recalculation',
  overpaid: 'billing.accruals.overpaid',
  paid: 'billing.breakdown.paidInFull',
  overdue: 'billing.breakdown.overdueSince',
  partlyPaid: 'billing.breakdown.dueBy',
  unpaid: 'billing.breakdown.dueBy',
} as const;

export function AccrualScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const breakdown = useQuery(createBreakdownQuery(id));
  const plot = useQuery(plotsQuery).data?.find(
    (candidate) => candidate.id === breakdown.data?.accrual.plotId,
  );
  const item = breakdown.data?.accrual.item;
  const title =
    item && item.length <= MAX_HEADER_ITEM_LENGTH ? item : t('billing.breakdown.screenTitle');
  return (
    <ScrollScreen header={<StackHeader title={title} />} queries={[breakdown]}>
      <QueryContent query={breakdown} skeleton={<AccrualSkeleton />}>
        {(data) => (
          <>
            <AccrualSummary breakdown={data} plot={plot} showsItem={title !== item} />
            <Section title={t('billing.breakdown.title')}>
              <BreakdownCard breakdown={data} />
            </Section>
            {plot && <AccrualActions breakdown={data} plot={plot} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

type AccrualSummaryProps = {
  breakdown: AccrualBreakdown;
  plot: Plot | undefined;
  showsItem: boolean;
};

function AccrualSummary({
  breakdown: { accrual },
  plot,
  showsItem,
}: AccrualSummaryProps): ReactNode {
  const { t, language } = useLocale();
  const status = getAccrualStatus(accrual, plot, useToday());
  return (
    <View className="items-center gap-1.5">
      {showsItem && (
        <Text variant="bodyStrong" align="center">
          {accrual.item}
        </Text>
      )}
      <DetailsText color="mutedText" align="center">
        {joinDetails(
          accrual.outstandingKop > 0 && t('billing.breakdown.leftToPay'),
          plot && t('common.plot', { number: plot.number }),
          formatPeriod(accrual.period, accrual.periodKind, language),
        )}
      </DetailsText>
      <LargeAmount
        amountKop={status === 'paid' ? accrual.paidKop : accrual.outstandingKop}
        align="center"
      />
      <Badge
        label={t(statusKeys[status], { date: formatDate(accrual.dueDate, language) })}
        tone={statusTones[status]}
      />
    </View>
  );
}

function AccrualActions({
  breakdown: { accrual },
  plot,
}: {
  breakdown: AccrualBreakdown;
  plot: Plot;
}): ReactNode {
  const { t, language } = useLocale();
  const payableKop = getPayableKop(accrual, plot);
  const coveredKop = accrual.outstandingKop - payableKop;
  const question = {
    subject: t('billing.breakdown.questionSubject', {
      number: plot.number,
      item: truncateText(accrual.item, MAX_SUBJECT_ITEM_LENGTH),
      period: formatPeriod(accrual.period, accrual.periodKind, language),
    }),
    text: t('billing.breakdown.questionText', { amount: formatMoney(accrual.amountKop, language) }),
  };
  return (
    <>
      {coveredKop > 0 && (
        <Notice
          tone="info"
          text={t('billing.breakdown.covered', { amount: formatMoney(coveredKop, language) })}
        />
      )}
      <ScreenActions>
        {payableKop > 0 && (
          <Button
            label={t('billing.payAmount', { amount: formatMoney(payableKop, language) })}
            onPress={() =>
              router.navigate({
                pathname: '/pay',
                params: { plotId: plot.id, accrualId: accrual.id },
              })
            }
          />
        )}
        <Button
          label={t('billing.breakdown.ask')}
          variant="plain"
          onPress={() => openQuestion(question.subject, question.text)}
        />
      </ScreenActions>
    </>
  );
}

function AccrualSkeleton(): ReactNode {
  return (
    <>
      <View className="items-center gap-3 pb-6">
        <SkeletonShape shape="caption" />
        <SkeletonShape shape="amount" />
      </View>
      <SkeletonShape shape="caption" />
      <SkeletonShape shape="card" />
    </>
  );
}
