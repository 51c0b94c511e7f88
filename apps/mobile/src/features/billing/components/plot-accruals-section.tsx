import type { Accrual, Plot } from '@kalitka/api-types';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useToday } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';
import { QueryContent } from '@/shared/components/screen/query-content';
import { Button } from '@/shared/components/ui/button';
import { Section } from '@/shared/components/ui/section';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';

import { getAccrualStatus } from '../lib/debt';
import { createAccrualHistoryQuery, createOutstandingAccrualsQuery } from '../lib/queries';
import { AccrualRow } from './accrual-row';

const MAX_OUTSTANDING_ROWS = 5;
const MAX_SETTLED_ROWS = 2;

/** The accruals that make up the debt or, if there are none, the latest settled ones. */
export function PlotAccrualsSection({ plot }: { plot: Plot }): ReactNode {
  const { t } = useLocale();
  const outstanding = useQuery(createOutstandingAccrualsQuery(plot.id));
  const hiddenCount = (outstanding.data?.length ?? 0) - MAX_OUTSTANDING_ROWS;
  return (
    <Section
      title={t('billing.accruals.title')}
      onShowAll={() => router.navigate({ pathname: '/accruals', params: { plotId: plot.id } })}
    >
      <QueryContent query={outstanding} isSection>
        {(accruals) =>
          accruals.length > 0 ? (
            <AccrualRows accruals={accruals.slice(0, MAX_OUTSTANDING_ROWS)} plot={plot} />
          ) : (
            <SettledAccruals plot={plot} />
          )
        }
      </QueryContent>
      {hiddenCount > 0 && (
        <Button
          label={t('billing.accruals.more', { count: hiddenCount })}
          variant="soft"
          size="compact"
          onPress={() =>
            router.navigate({
              pathname: '/accruals',
              params: { plotId: plot.id, filter: 'unpaid' },
            })
          }
        />
      )}
    </Section>
  );
}

function SettledAccruals({ plot }: { plot: Plot }): ReactNode {
  const { t } = useLocale();
  const history = useInfiniteQuery(createAccrualHistoryQuery(plot.id));
  const accruals = flattenPages(history.data).slice(0, MAX_SETTLED_ROWS);
  return (
    <QueryContent query={history} isSection>
      {() =>
        accruals.length > 0 ? (
          <AccrualRows accruals={accruals} plot={plot} />
        ) : (
          <Text color="mutedText">{t('billing.accruals.empty')}</Text>
        )
      }
    </QueryContent>
  );
}

function AccrualRows({ accruals, plot }: { accruals: Accrual[]; plot: Plot }): ReactNode {
  const today = useToday();
  return accruals.map((accrual, index) => (
    <AccrualRow
      key={accrual.id}
      accrual={accrual}
      status={getAccrualStatus(accrual, plot, today)}
      isLast={index === accruals.length - 1}
    />
  ));
}
