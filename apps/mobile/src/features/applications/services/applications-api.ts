import type {
  Application,
  ApplicationList,
  ApplicationRequest,
  AssociationSummaryList,
} from '@kalitka/api-types';

import { getJson, postJson } from '@/shared/api/http-client';

export function searchAssociations(text: string, cursor?: string): Promise<AssociationSummaryList> {
  return getJson('/associations', { q: text, cursor });
}

/** The first page, newest first. The screens show only current applications, never a history. */
export async function fetchApplications(): Promise<Application[]> {
  return (await getJson<ApplicationList>('/applications')).items;
}

export function createApplication(request: ApplicationRequest): Promise<Application> {
  return postJson('/applications', request);
}
