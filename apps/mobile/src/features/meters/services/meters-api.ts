import type { Meter, MeterList, Reading, ReadingList, ReadingRequest } from '@kalitka/api-types';

import { getJson, postJson } from '@/shared/api/http-client';

export async function fetchMeters(): Promise<Meter[]> {
  return (await getJson<MeterList>('/meters')).items;
}

export function fetchReadings(meterId: string, cursor?: string): Promise<ReadingList> {
  return getJson('/readings', { meterId, cursor });
}

export function postReading(request: ReadingRequest): Promise<Reading> {
  return postJson('/readings', request);
}
