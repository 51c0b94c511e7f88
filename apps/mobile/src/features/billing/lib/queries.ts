import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { shareArrayById, shareItemsById } from '@/shared/api/list-cache';
import { cursorPaging } from '@/shared/api/paging';

import {
  fetchAccruals,
  fetchBreakdown,
  fetchOutstandingAccruals,
  fetchPayments,
  fetchPlots,
} from '../services/billing-api';

export const plotsQuery = queryOptions({ queryKey: ['plots'], queryFn: fetchPlots });

export const createOutstandingAccrualsQuery = (plotId: string) =>
  queryOptions({
    queryKey: ['accruals', plotId],
    queryFn: () => fetchOutstandingAccruals(plotId),
    structuralSharing: shareArrayById,
  });

export const createAccrualHistoryQuery = (plotId: string) =>
  infiniteQueryOptions({
    queryKey: ['accruals', 'history', plotId],
    queryFn: ({ pageParam }) => fetchAccruals(plotId, pageParam),
    structuralSharing: shareItemsById,
    ...cursorPaging,
  });

export const createBreakdownQuery = (accrualId: string) =>
  queryOptions({
    queryKey: ['accruals', 'breakdown', accrualId],
    queryFn: () => fetchBreakdown(accrualId),
  });

/** Without `plotId`, the payments of all plots. */
export const createPaymentsQuery = (plotId?: string) =>
  infiniteQueryOptions({
    queryKey: plotId ? ['payments', plotId] : ['payments'],
    queryFn: ({ pageParam }) => fetchPayments(plotId, pageParam),
    structuralSharing: shareItemsById,
    ...cursorPaging,
  });
