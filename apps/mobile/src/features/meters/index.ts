export { PlotMetersSection } from './components/plot-meters-section';
export { createReadingsQuery, metersQuery } from './lib/queries';
export { useDraftRecovery } from './lib/use-draft-recovery';
