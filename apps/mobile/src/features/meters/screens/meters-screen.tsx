import type { Meter, Plot } from '@kalitka/api-types';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NoPlots, plotsQuery } from '@/features/billing';
import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { RowFooter } from '@/shared/components/ui/row';
import { Section } from '@/shared/components/ui/section';
import { SkeletonRows, SkeletonShape } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { DraftNotice } from '../components/draft-notice';
import { MeterRow } from '../components/meter-row';
import { NoMeters } from '../components/no-meters';
import { OpenFormButton } from '../components/open-form-button';
import { selectPlotMeters } from '../lib/meter-labels';
import { metersQuery } from '../lib/queries';

export function MetersScreen(): ReactNode {
  const { t } = useLocale();
  const plots = useQuery(plotsQuery);
  const meters = useQuery(metersQuery);
  const skeleton = (
    <>
      <SkeletonShape shape="caption" />
      <SkeletonRows count={3} />
    </>
  );
  return (
    <ScrollScreen header={<StackHeader title={t('meters.title')} />} queries={[meters]}>
      <QueryContent query={meters} skeleton={skeleton}>
        {(allMeters) => (
          <QueryContent query={plots} skeleton={skeleton}>
            {(allPlots) => <MeterList plots={allPlots} meters={allMeters} />}
          </QueryContent>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function MeterList({ plots, meters }: { plots: Plot[]; meters: Meter[] }): ReactNode {
  const { t } = useLocale();
  if (plots.length === 0) return <NoPlots />;
  if (meters.length === 0) return <NoMeters plots={plots} />;
  const hasMeters = (plot: Plot): boolean => meters.some(({ plotId }) => plotId === plot.id);
  const plotsWithoutMeters = plots.filter((plot) => !hasMeters(plot));
  return (
    <>
      {plots.filter(hasMeters).map((plot) => (
        <PlotMeters key={plot.id} plot={plot} meters={selectPlotMeters(meters, plot.id)} />
      ))}
      {plotsWithoutMeters.length > 0 && (
        <Section
          title={t(plotsWithoutMeters.length > 1 ? 'common.plots' : 'common.plot', {
            number: plotsWithoutMeters.map((plot) => plot.number).join(', '),
          })}
        >
          <NoMeters plots={plotsWithoutMeters} isSection />
        </Section>
      )}
    </>
  );
}

function PlotMeters({ plot, meters }: { plot: Plot; meters: Meter[] }): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('common.plot', { number: plot.number })}>
      {meters.every((meter) => meter.archived) && <NoMeters plots={[plot]} isSection />}
      {meters.map((meter, index) => (
        <MeterEntry key={meter.id} meter={meter} isLast={index === meters.length - 1} />
      ))}
    </Section>
  );
}

function MeterEntry({ meter, isLast }: { meter: Meter; isLast: boolean }): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View>
      <MeterRow meter={meter} hasChevron={!isLargeText} isLast />
      <RowFooter isLast={isLast}>
        <View className={`gap-2 ${isLast ? '' : 'pb-4'}`}>
          <DraftNotice meter={meter} />
          {!meter.archived && <OpenFormButton meter={meter} isInList />}
        </View>
      </RowFooter>
    </View>
  );
}
