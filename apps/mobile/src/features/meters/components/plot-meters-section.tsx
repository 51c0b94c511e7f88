import type { Plot } from '@kalitka/api-types';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '@/shared/components/screen/query-content';
import { Section } from '@/shared/components/ui/section';
import { useLocale } from '@/shared/i18n/use-locale';

import { hasContent, useDrafts } from '../lib/drafts';
import { selectPlotMeters } from '../lib/meter-labels';
import { metersQuery } from '../lib/queries';
import { MeterRow } from './meter-row';
import { NoMeters } from './no-meters';

/** The plot's meters that are in use. */
export function PlotMetersSection({ plot }: { plot: Plot }): ReactNode {
  const { t } = useLocale();
  const meters = useQuery(metersQuery);
  const drafts = useDrafts()?.drafts;
  const activeMeters = selectPlotMeters(meters.data ?? [], plot.id).filter(
    (meter) => !meter.archived,
  );
  return (
    <Section
      title={t('meters.title')}
      onShowAll={meters.data?.length ? () => router.navigate('/meters') : undefined}
    >
      <QueryContent query={meters} isSection>
        {() =>
          activeMeters.length === 0 ? (
            <NoMeters plots={[plot]} isSection />
          ) : (
            activeMeters.map((meter, index) => (
              <MeterRow
                key={meter.id}
                meter={meter}
                hasDraft={hasContent(drafts?.[meter.id])}
                isLast={index === activeMeters.length - 1}
              />
            ))
          )
        }
      </QueryContent>
    </Section>
  );
}
