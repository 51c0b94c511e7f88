import type { Plot } from '@kalitka/api-types';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/shared/components/ui/segmented-control';
import { useLocale } from '@/shared/i18n/use-locale';

const ALL_PLOTS = 'all';

type PlotTabsProps = {
  plots: Plot[];
  /** Undefined selects the `allLabel` tab. */
  selectedPlotId: string | undefined;
  allLabel?: string;
  onSelect: (plotId: string | undefined) => void;
};

/** Renders nothing for a single plot. */
export function PlotTabs({ plots, selectedPlotId, allLabel, onSelect }: PlotTabsProps): ReactNode {
  const { t } = useLocale();
  if (plots.length < 2) return null;
  const plotOptions = plots.map((plot) => ({
    value: plot.id,
    label: t('common.plot', { number: plot.number }),
    shortLabel: t('billing.plotShort', { number: plot.number }),
  }));
  return (
    <SegmentedControl
      options={
        allLabel
          ? [{ value: ALL_PLOTS, label: allLabel, shortLabel: t('common.all') }, ...plotOptions]
          : plotOptions
      }
      selectedValue={selectedPlotId ?? ALL_PLOTS}
      onSelect={(value) => onSelect(value === ALL_PLOTS ? undefined : value)}
    />
  );
}
