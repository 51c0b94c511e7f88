import type { Application } from '@kalitka/api-types';

const MS_PER_DAY = 86_400_000;

/** An approval only points to the new tab. A rejection must outlast a few weeks away from the app. */
const DECISION_DISPLAY_DAYS = { approved: 3, rejected: 30 };

/** `applications` are newest first, as the API lists them. */
export function findLatestJoinApplication(
  applications: Application[] = [],
): Application | undefined {
  return applications.find((application) => application.kind === 'join');
}

/** Returns the pending ones, and recent decisions that the member has not followed with a new application. */
export function selectCurrentPlotApplications(
  applications: Application[],
  associationId: string | undefined,
  now: number = Date.now(),
): Application[] {
  const plotApplications = applications.filter(
    ({ kind, association }) => kind === 'extra_plot' && association.id === associationId,
  );
  return plotApplications.filter(({ status, decidedAt }) => {
    if (status === 'pending' || !decidedAt) return true;
    const decisionTime = Date.parse(decidedAt);
    const isSuperseded = plotApplications.some(
      ({ createdAt }) => Date.parse(createdAt) > decisionTime,
    );
    return !isSuperseded && now - decisionTime < DECISION_DISPLAY_DAYS[status] * MS_PER_DAY;
  });
}
