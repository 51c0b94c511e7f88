import type { Ballot, BallotRequest, Vote, VoteList, VoteStatus } from '@kalitka/api-types';

import { getJson, postJson } from '@/shared/api/http-client';

export function fetchVotes(status: VoteStatus, cursor?: string): Promise<VoteList> {
  return getJson('/votes', { status, cursor });
}

export function fetchVote(voteId: string): Promise<Vote> {
  return getJson(`/votes/${encodeURIComponent(voteId)}`);
}

export function castBallot(request: BallotRequest): Promise<Ballot> {
  return postJson('/ballots', request);
}
