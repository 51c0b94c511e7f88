import type { Message } from '@kalitka/api-types';
import { focusManager } from '@tanstack/react-query';
import { buildMessage, buildThread, getTimeInDays } from '@test/community-fixtures';
import { mockJson, mockNetworkError, mockRoute, type ReceivedRequest } from '@test/mock-server';
import { pressButton, renderSignedInApp } from '@test/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { HttpResponse } from 'msw';

import { queryClient } from '@/shared/api/query-client';
import { LinkedText } from '@/shared/components/ui/linked-text';

import { applyMessageEvent } from '../lib/message-cache';

jest.mock('expo-web-browser');
// Each render of a message row calls LinkedText once, so its calls count the renders.
jest.mock('@/shared/components/ui/linked-text', () => ({
  LinkedText: jest.fn(jest.requireActual('@/shared/components/ui/linked-text').LinkedText),
}));

const PAGE_SIZE = 50;

const liveMessage = buildMessage({ id: 'live', text: 'Live reply', createdAt: getTimeInDays(0) });
const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
const getListedMessages = (): Message[] => screen.getByTestId('message-list').props.data;
const getReceiptIds = () => receipts.map(({ body }) => body.lastMessageId);

let receipts: ReceivedRequest[];

beforeEach(() => {
  mockJson('get', '/threads/thread-1', buildThread());
  receipts = mockJson('post', '/threads/thread-1/read', {});
});

afterEach(() => focusManager.setFocused(undefined));

function buildMessages(count: number, prefix = 'old') {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({ id: `${prefix}-${index}`, text: `${prefix} ${index}` }),
  );
}

/** Serves `messages`, newest first, with the id of a page's last message as its cursor. */
function mockMessages(messages: Message[]) {
  return mockRoute('get', '/messages', ({ url }) => {
    const start = messages.findIndex(({ id }) => id === url.searchParams.get('cursor')) + 1;
    const items = messages.slice(start, start + PAGE_SIZE);
    const hasMore = start + PAGE_SIZE < messages.length;
    return HttpResponse.json({ items, nextCursor: hasMore ? items[PAGE_SIZE - 1].id : undefined });
  });
}

async function openThread(messages: Message[]) {
  mockMessages(messages);
  await renderSignedInApp('/threads/thread-1');
  await screen.findByText(messages[0].text);
  await waitUntilIdle();
}

async function openAllPages(messages: Message[]) {
  await openThread(messages);
  while (getListedMessages().length < messages.length) {
    const loadedCount = getListedMessages().length;
    await pressButton('Show more');
    await waitFor(() => expect(getListedMessages().length).toBeGreaterThan(loadedCount));
  }
}

async function receiveMessage(message: Message) {
  await act(async () => applyMessageEvent(message));
  await waitUntilIdle();
}

async function refreshThreads() {
  await act(() => queryClient.invalidateQueries({ queryKey: ['threads'] }));
}

it('starts each day with one separator', async () => {
  await openThread([liveMessage, ...buildMessages(2)]);

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getAllByText('1 May 2020')).toHaveLength(1);
});

it('opens an attachment in the browser', async () => {
  mockJson('get', '/uploads/upload-1/url', { url: 'http://api.test/signed' });
  const file = { id: 'upload-1', name: 'Квитанция №5.pdf', sizeBytes: 245_000 };
  await openThread([buildMessage({ attachment: { ...file, contentType: 'application/pdf' } })]);

  await pressButton('Open Квитанция №5.pdf');

  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith('http://api.test/signed'));
});

describe('live messages', () => {
  it('shows a message once if it arrives twice', async () => {
    await openThread(buildMessages(1));

    await receiveMessage(liveMessage);
    await receiveMessage(liveMessage);

    expect(await screen.findAllByText('Live reply')).toHaveLength(1);
  });

  it('renders only the new row, and loads no page, with 500 messages', async () => {
    const messages = buildMessages(500);
    await openAllPages(messages);
    const requests = mockMessages([liveMessage, ...messages]);
    jest.mocked(LinkedText).mockClear();

    await receiveMessage(liveMessage);

    await screen.findByText('Live reply');
    expect(jest.mocked(LinkedText).mock.calls.map(([{ text }]) => text)).toEqual(['Live reply']);
    expect(requests).toEqual([]);
  });

  it('refreshes 500 loaded messages with one request', async () => {
    const messages = buildMessages(500);
    await openAllPages(messages);
    const requests = mockMessages([liveMessage, ...messages]);

    await refreshThreads();

    await waitFor(() => expect(getListedMessages()).toEqual([liveMessage, ...messages]));
    expect(requests).toHaveLength(1);
  });

  it('leaves no gap after more than a page of missed messages', async () => {
    await openAllPages(buildMessages(100));
    const allMessages = [...buildMessages(60, 'missed'), ...buildMessages(100)];
    mockMessages(allMessages);

    await refreshThreads();

    await waitFor(() => expect(getListedMessages()).toEqual(allMessages.slice(0, 100)));
  });
});

describe('read receipt', () => {
  it("names the board's newest message", async () => {
    await openThread([buildMessage({ author: 'member' }), ...buildMessages(2)]);

    await waitFor(() => expect(getReceiptIds()).toEqual(['old-0']));
  });

  it("clears the thread's count without waiting for the list", async () => {
    mockJson('get', '/threads', { items: [buildThread({ unreadCount: 2 })], unreadCount: 2 });
    mockMessages(buildMessages(2));
    await renderSignedInApp('/messages');
    await screen.findByRole('tab', { name: 'Messages, unread: 2' });
    mockNetworkError('get', '/threads');

    await pressButton(/^Street light/);
    await waitFor(() => expect(receipts).toHaveLength(1));
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  });

  it('waits until the app is in the foreground', async () => {
    await openThread([buildMessage({ author: 'member' })]);
    act(() => focusManager.setFocused(false));
    await receiveMessage(liveMessage);
    expect(receipts).toEqual([]);

    mockMessages([liveMessage]);
    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(getReceiptIds()).toEqual(['live']));
  });

  it('waits until the thread is the top screen', async () => {
    await openThread([buildMessage({ author: 'member' })]);
    await act(async () => router.navigate('/new-question'));
    await receiveMessage(liveMessage);
    expect(receipts).toEqual([]);

    await act(async () => router.back());

    await waitFor(() => expect(getReceiptIds()).toEqual(['live']));
  });
});
