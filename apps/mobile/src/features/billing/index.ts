export { AdvanceNotice } from './components/advance-notice';
export { DebtCard } from './components/debt-card';
export { NoPlots } from './components/no-plots';
export { PlotAccrualsSection } from './components/plot-accruals-section';
export { PlotTabs } from './components/plot-tabs';
export { getPayableKop } from './lib/debt';
export {
  createAccrualHistoryQuery,
  createBreakdownQuery,
  createOutstandingAccrualsQuery,
  createPaymentsQuery,
  plotsQuery,
} from './lib/queries';
