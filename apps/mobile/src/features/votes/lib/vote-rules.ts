import type { Account, Ballot, Choice, Vote } from '@kalitka/api-types';

/** `ended` is past the closing time, before the results have arrived. */
export type VotePhase = 'upcoming' | 'open' | 'ended' | 'closed';

export type Restriction = 'ended' | 'noVotingRight' | 'emailUnconfirmed' | 'upcoming';

export type ChoicesByQuestionId = Partial<Record<string, Choice>>;

export const CHOICES: Choice[] = ['for', 'against', 'abstain'];

export function getVotePhase(vote: Vote, nowMs: number): VotePhase {
  if (vote.status === 'closed') return 'closed';
  if (nowMs >= Date.parse(vote.closesAt)) return 'ended';
  return nowMs < Date.parse(vote.opensAt) ? 'upcoming' : 'open';
}

/** Why the member cannot vote now. A cause that they can act on comes before one that will pass. */
export function getRestriction(
  phase: VotePhase,
  account: Account | undefined,
): Restriction | undefined {
  if (phase === 'ended' || phase === 'closed') return 'ended';
  if (account?.canVote === false) return 'noVotingRight';
  if (account?.emailConfirmed === false) return 'emailUnconfirmed';
  return phase === 'upcoming' ? 'upcoming' : undefined;
}

export function getBallotChoices(ballot: Ballot | undefined): ChoicesByQuestionId {
  return Object.fromEntries(
    ballot?.answers.map(({ questionId, choice }) => [questionId, choice]) ?? [],
  );
}

/** The smallest ballot count that meets the quorum. */
export function getRequiredBallotCount({ eligibleCount, quorumPct }: Vote): number {
  return Math.ceil((eligibleCount * quorumPct) / 100);
}

/** Votes without the member's ballot first, then the earliest closing time. */
export function sortByUrgency(votes: Vote[]): Vote[] {
  return [...votes].sort(
    (a, b) =>
      Number(a.ownBallot !== undefined) - Number(b.ownBallot !== undefined) ||
      Date.parse(a.closesAt) - Date.parse(b.closesAt),
  );
}
