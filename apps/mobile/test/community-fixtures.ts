import type { Message, NewsItem, Thread, Vote } from '@kalitka/api-types';

const MS_PER_DAY = 86_400_000;

export function getTimeInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();
}

export function buildVote(overrides: Partial<Vote> = {}): Vote {
  return {
    id: 'vote-1',
    title: 'Budget',
    opensAt: getTimeInDays(-1),
    closesAt: getTimeInDays(9),
    quorumPct: 50,
    eligibleCount: 211,
    status: 'open',
    questions: [
      { id: 'question-1', text: 'Approve the budget' },
      { id: 'question-2', text: 'Fit a barrier' },
    ],
    ...overrides,
  };
}

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: 'news-1',
    type: 'announcement',
    title: 'Power off on Thursday',
    body: 'The transformer will be serviced.',
    publishedAt: '2020-05-01T09:00:00',
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    threadId: 'thread-1',
    author: 'board',
    text: 'The electrician comes on Thursday',
    createdAt: '2020-05-01T09:00:00',
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-1',
    subject: 'Street light',
    updatedAt: '2020-05-01T09:00:00',
    unreadCount: 0,
    lastMessage: buildMessage(),
    ...overrides,
  };
}
