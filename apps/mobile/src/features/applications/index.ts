export { ExtraPlotSection } from './components/extra-plot-section';
export { applicationsQuery } from './lib/queries';
