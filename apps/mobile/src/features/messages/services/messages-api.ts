import type {
  Message,
  MessageList,
  MessageRequest,
  Thread,
  ThreadList,
  ThreadRequest,
} from '@kalitka/api-types';

import { getJson, postJson } from '@/shared/api/http-client';

export function fetchThreads(cursor?: string): Promise<ThreadList> {
  return getJson('/threads', { cursor });
}

export function fetchThread(threadId: string): Promise<Thread> {
  return getJson(`/threads/${encodeURIComponent(threadId)}`);
}

export function createThread(request: ThreadRequest): Promise<Thread> {
  return postJson('/threads', request);
}

export function markThreadRead(threadId: string, lastMessageId: string): Promise<void> {
  return postJson(`/threads/${encodeURIComponent(threadId)}/read`, { lastMessageId });
}

export function fetchMessages(threadId: string, cursor?: string): Promise<MessageList> {
  return getJson('/messages', { threadId, cursor });
}

export function createMessage(request: MessageRequest): Promise<Message> {
  return postJson('/messages', request);
}
