export { ExtraPlotScreen as default } from '@/features/applications/screens/extra-plot-screen';
