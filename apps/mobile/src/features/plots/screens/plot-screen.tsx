import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ExtraPlotSection } from '@/features/applications';
import {
  AdvanceNotice,
  NoPlots,
  PlotAccrualsSection,
  plotsQuery,
  PlotTabs,
} from '@/features/billing';
import { PlotMetersSection } from '@/features/meters';
import { RootHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { SkeletonRows, SkeletonShape } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';

import { DocumentsSection } from '../components/documents-section';
import { PlotSummary } from '../components/plot-summary';

export function PlotScreen(): ReactNode {
  const { t } = useLocale();
  const plots = useQuery(plotsQuery);
  const [selectedPlotId, setSelectedPlotId] = useState<string>();
  const plot = plots.data?.find((candidate) => candidate.id === selectedPlotId) ?? plots.data?.[0];
  return (
    <ScrollScreen header={<RootHeader title={t('common.tabs.plot')} />} queries={[plots]}>
      <QueryContent query={plots} skeleton={<PlotSkeleton />}>
        {(allPlots) => (
          <>
            {plot ? (
              <>
                <PlotTabs plots={allPlots} selectedPlotId={plot.id} onSelect={setSelectedPlotId} />
                <PlotSummary plot={plot} />
                <AdvanceNotice plot={plot} />
                <PlotAccrualsSection plot={plot} />
                <PlotMetersSection plot={plot} />
                <DocumentsSection documents={plot.documents} />
              </>
            ) : (
              <NoPlots />
            )}
            <ExtraPlotSection hasButton={plot !== undefined} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function PlotSkeleton(): ReactNode {
  return (
    <>
      <SkeletonShape shape="pill" />
      <SkeletonShape shape="caption" />
      <SkeletonShape shape="amount" />
      <SkeletonRows count={3} />
      <SkeletonShape shape="caption" />
      <SkeletonRows count={2} />
    </>
  );
}
