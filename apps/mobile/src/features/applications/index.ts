export const ExtraPlotSection = (): null => null;
