import type { ApplicationDecision, ApplicationList } from '@kalitka/api-types/records';

import type { Board } from './board';

export async function listPendingApplications(board: Board) {
  return (await board.send<ApplicationList>('GET', '/records/applications?status=pending')).items;
}

/** Decides the association's only pending application. */
export async function decideApplication(board: Board, decision: ApplicationDecision) {
  const [application] = await listPendingApplications(board);
  if (!application) throw new Error(`${board.name} has no pending application.`);
  await board.send('POST', `/records/applications/${application.id}/decision`, decision);
}
