export const ExtraPlotSection = (): null => null;
export { applicationsQuery } from './lib/queries';
