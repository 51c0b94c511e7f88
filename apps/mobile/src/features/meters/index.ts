export const PlotMetersSection = (_props: { plot: unknown }): null => null;
