import type { Vote } from '@kalitka/api-types';
import { useEffect, useState } from 'react';

import { getVotePhase, type VotePhase } from './vote-rules';

/** Timers stop while the phone sleeps, so a distant boundary is checked in short steps. */
const MAX_CHECK_INTERVAL_MS = 30_000;

/** The vote's phase, which changes on screen when its opening or closing time passes. */
export function useVotePhase(vote: Vote): VotePhase {
  const [nowMs, setNowMs] = useState(Date.now);
  const phase = getVotePhase(vote, nowMs);
  const boundaryMs = Date.parse(phase === 'upcoming' ? vote.opensAt : vote.closesAt);

  useEffect(() => {
    if (phase === 'ended' || phase === 'closed') return;
    const delayMs = Math.min(boundaryMs - Date.now(), MAX_CHECK_INTERVAL_MS);
    const timer = setTimeout(() => setNowMs(Date.now()), Math.max(delayMs, 1));
    return () => clearTimeout(timer);
  }, [phase, boundaryMs, nowMs]);

  return phase;
}
