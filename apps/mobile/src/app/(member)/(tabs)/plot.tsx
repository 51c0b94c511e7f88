export { PlotScreen as default } from '@/features/plots/screens/plot-screen';
