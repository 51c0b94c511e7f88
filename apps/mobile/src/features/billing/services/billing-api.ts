import type {
  Accrual,
  AccrualBreakdown,
  AccrualList,
  PaymentList,
  Plot,
  PlotList,
} from '@kalitka/api-types';

import { getJson } from '@/shared/api/http-client';

export async function fetchPlots(): Promise<Plot[]> {
  return (await getJson<PlotList>('/plots')).items;
}

export function fetchAccruals(plotId: string, cursor?: string): Promise<AccrualList> {
  return getJson('/accruals', { plotId, cursor });
}

export async function fetchOutstandingAccruals(plotId: string): Promise<Accrual[]> {
  return (await getJson<AccrualList>('/accruals', { plotId, status: 'outstanding' })).items;
}

export function fetchBreakdown(accrualId: string): Promise<AccrualBreakdown> {
  return getJson(`/accruals/${encodeURIComponent(accrualId)}/breakdown`);
}

export function fetchPayments(plotId?: string, cursor?: string): Promise<PaymentList> {
  return getJson('/payments', { plotId, cursor });
}
