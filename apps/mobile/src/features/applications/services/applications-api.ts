import type {
  Application,
  ApplicationList,
  ApplicationRequest,
  AssociationSummaryList,
} from '@kalitka/api-types';

import { getJson, httpClient, postJson } from '@/shared/api/http-client';
import { hasErrorCode } from '@/shared/api/request-error';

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

/** Also resolves if the application is already gone, as on a retry after a lost response. */
export async function withdrawApplication(applicationId: string): Promise<void> {
  try {
    await httpClient.delete(`/applications/${applicationId}`);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
