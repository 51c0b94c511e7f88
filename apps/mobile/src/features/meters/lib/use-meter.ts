import type { Meter } from '@kalitka/api-types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { plotsQuery } from '@/features/billing';

import { metersQuery } from './queries';

type MeterLookup = {
  meters: UseQueryResult<Meter[]>;
  /** Undefined while `meters` loads, and for a meter that is no longer the member's. */
  meter: Meter | undefined;
  plotNumber: string | undefined;
};

export function useMeter(meterId: string): MeterLookup {
  const meters = useQuery(metersQuery);
  const meter = meters.data?.find(({ id }) => id === meterId);
  const plotNumber = useQuery(plotsQuery).data?.find(({ id }) => id === meter?.plotId)?.number;
  return { meters, meter, plotNumber };
}
