import type { AccrualList, PlotList, ThreadList, VoteList } from '@kalitka/api-types';

import { getJson } from '../src/shared/api/http-client';
import type { PushGateway, PushMessage } from '../src/shared/lib/push-gateway';

async function listMessages(): Promise<PushMessage[]> {
  const [plots, votes, threads] = await Promise.all([
    getJson<PlotList>('/plots'),
    getJson<VoteList>('/votes', { status: 'open', limit: 1 }),
    getJson<ThreadList>('/threads', { limit: 1 }),
  ]);
  const plotId = plots.items[0]?.id;
  const accruals = plotId
    ? (await getJson<AccrualList>('/accruals', { plotId, limit: 1 })).items
    : [];
  return [
    ...accruals.map(({ id, item }): PushMessage => ({
      title: 'New accrual',
      body: item,
      target: { kind: 'accrual', id },
    })),
    ...votes.items.map(({ id, title }): PushMessage => ({
      title: 'A vote is open',
      body: title,
      target: { kind: 'vote', id },
    })),
    ...threads.items.map(({ id, subject }): PushMessage => ({
      title: 'The board has replied',
      body: subject,
      target: { kind: 'thread', id },
    })),
  ];
}

/** Emits a local message every `intervalMs`, about the member's latest accrual, vote and thread in turn. */
export function createFakePushGateway(intervalMs: number): PushGateway {
  let messages: PushMessage[] = [];
  return {
    register: async () => {
      messages = await listMessages();
    },
    onMessage: (callback) => {
      let emittedCount = 0;
      const timer = setInterval(() => {
        const message = messages[emittedCount % messages.length];
        if (!message) return;
        emittedCount += 1;
        callback(message);
      }, intervalMs);
      return () => clearInterval(timer);
    },
  };
}
