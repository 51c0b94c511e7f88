import type { Association, Plot } from '@kalitka/api-types';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';

import { useAccount } from '@/features/account';
import { NoPlots, plotsQuery, PlotTabs } from '@/features/billing';
import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { SkeletonShape } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';
import { openQuestion } from '@/shared/lib/navigation';

import { PaymentPanel } from '../components/payment-panel';
import { getBankDetails } from '../lib/payment-payload';

const skeleton = (
  <>
    <SkeletonShape shape="pill" />
    <SkeletonShape shape="card" />
  </>
);

export function PayScreen(): ReactNode {
  const { t } = useLocale();
  const account = useAccount();
  const plots = useQuery(plotsQuery);
  return (
    <ScrollScreen header={<StackHeader title={t('pay.title')} />} queries={[account, plots]}>
      <QueryContent query={account} skeleton={skeleton}>
        {({ association }) => (
          <QueryContent query={plots} skeleton={skeleton}>
            {(allPlots) => <PayContent association={association} plots={allPlots} />}
          </QueryContent>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function PayContent({
  association,
  plots,
}: {
  association: Association | undefined;
  plots: Plot[];
}): ReactNode {
  const { t } = useLocale();
  const params = useLocalSearchParams<{ plotId?: string; accrualId?: string }>();
  // Chosen once, so that a live update cannot switch the plot under a code that is being scanned.
  const [plotId, setPlotId] = useState(
    () => params.plotId ?? plots.find(({ debtKop }) => debtKop > 0)?.id,
  );
  const plot = plots.find(({ id }) => id === plotId) ?? plots[0];
  const bankDetails = getBankDetails(association);

  if (!plot) return <NoPlots />;
  if (!bankDetails) {
    return (
      <EmptyState
        icon={Landmark}
        tone="warning"
        title={t('pay.missingDetails')}
        text={t('pay.missingDetailsText')}
        action={{
          label: t('common.writeToBoard'),
          onPress: () => openQuestion(t('pay.missingDetailsSubject')),
        }}
      />
    );
  }
  return (
    <>
      {!params.accrualId && (
        <PlotTabs plots={plots} selectedPlotId={plot.id} onSelect={setPlotId} />
      )}
      <PaymentPanel
        key={plot.id}
        plot={plot}
        accrualId={params.accrualId}
        bankDetails={bankDetails}
      />
    </>
  );
}
