import { buildMessage, buildThread } from '@test/community-fixtures';
import { mockJson, mockNetworkError, mockRoute } from '@test/mock-server';
import { mockDocument } from '@test/native-files';
import { fillField, pressButton, renderSignedInApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

jest.mock('expo-document-picker');

const upload = { id: 'upload-1', name: 'act.pdf', contentType: 'application/pdf', sizeBytes: 8 };
const ownMessage = buildMessage({ id: 'message-2', author: 'member', text: 'Thank you' });

beforeEach(() => {
  mockJson('get', '/threads/thread-1', buildThread());
  mockJson('post', '/threads/thread-1/read', {});
});

/** Holds back the answer to a POST until the returned function is called. */
function mockDelayedPost(path: string, body: object) {
  let releaseResponse!: () => void;
  const release = new Promise<void>((resolve) => (releaseResponse = resolve));
  mockRoute('post', path, () => release.then(() => HttpResponse.json(body)));
  return releaseResponse;
}

async function openThread() {
  mockJson('get', '/messages', { items: [buildMessage()] });
  await renderSignedInApp('/threads/thread-1');
  await screen.findByText(buildMessage().text);
}

async function attachPdf(content?: string | Uint8Array) {
  mockDocument('act.pdf', content);
  await pressButton('Attach a photo or PDF');
  await pressButton('PDF');
}

describe('new question', () => {
  it('is prefilled from the link', async () => {
    await renderSignedInApp('/new-question?subject=Meter&text=Replaced');

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Meter');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Replaced');
  });

  it('refuses a blank subject and text', async () => {
    await renderSignedInApp('/new-question');
    await fillField('Subject', '  ');

    await pressButton('Send');

    expect(await screen.findAllByText('Fill in this field')).toHaveLength(2);
  });

  it('opens the created thread from the response', async () => {
    mockJson('post', '/threads', buildThread({ lastMessage: ownMessage }), 201);
    mockNetworkError('get', '/messages');
    await renderSignedInApp('/new-question?subject=Light&text=Out');

    await pressButton('Send');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('stays on the current screen if the member left during the request', async () => {
    const releaseResponse = mockDelayedPost('/threads', buildThread());
    await renderSignedInApp('/messages');
    await screen.findByText('No messages yet');
    await pressButton('New question');
    await fillField('Subject', 'Street light');
    await fillField('Your question', 'Out');
    await pressButton('Send');
    await pressButton('Back');
    await pressButton('Leave');
    mockJson('get', '/threads', { items: [buildThread()], unreadCount: 0 });

    releaseResponse();

    expect(await screen.findByRole('button', { name: /^Street light/ })).toBeOnTheScreen();
  });

  it('retries with the same id', async () => {
    const requests = mockNetworkError('post', '/threads');
    await renderSignedInApp('/new-question?subject=Light&text=Out');
    await pressButton('Send');
    await screen.findByText('No connection');

    await pressButton('Send');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1].body).toEqual({ id: requests[0].body.id, subject: 'Light', text: 'Out' });
  });
});

describe('composer', () => {
  it('shows the sent message and clears the input', async () => {
    mockJson('post', '/messages', ownMessage, 201);
    await openThread();
    await fillField('Message', ' Thank you\n');

    await pressButton('Send');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('keeps what was typed during the request', async () => {
    const releaseResponse = mockDelayedPost('/messages', ownMessage);
    await openThread();
    await fillField('Message', 'Thank you');
    await pressButton('Send');

    await fillField('Message', 'Thank you And the gate?');
    releaseResponse();

    expect(await screen.findByDisplayValue('And the gate?')).toBeOnTheScreen();
  });

  it('keeps the text and the attachment after a failed send', async () => {
    mockJson('post', '/uploads', upload, 201);
    mockNetworkError('post', '/messages');
    await openThread();
    await fillField('Message', 'Thank you');
    await attachPdf();

    await pressButton('Send');

    await screen.findByText('No connection');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thank you');
    expect(screen.getByText('act.pdf')).toBeOnTheScreen();
  });

  it('retries with the same id and the same upload', async () => {
    const uploads = mockJson('post', '/uploads', upload, 201);
    const requests = mockNetworkError('post', '/messages');
    await openThread();
    await attachPdf();
    await pressButton('Send');
    await screen.findByText('No connection');

    await pressButton('Send');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1].body).toEqual(requests[0].body);
    expect(requests[1].body).toMatchObject({ id: expect.any(String), attachmentId: 'upload-1' });
    expect(uploads).toHaveLength(1);
  });

  it('does not attach a text file that is named as a PDF', async () => {
    await openThread();

    await attachPdf('plain text');

    expect(await screen.findByText(/^This file is not a PDF/)).toBeOnTheScreen();
    expect(screen.queryByText('act.pdf')).toBeNull();
  });

  it('names the limit of a message that is too long', async () => {
    await openThread();
    await fillField('Message', 'я'.repeat(4001));

    await pressButton('Send');

    expect(await screen.findByText('Too long: the limit is 4000 characters')).toBeOnTheScreen();
  });

  it('asks before Back discards a draft', async () => {
    await openThread();
    await fillField('Message', 'Thank you');

    await pressButton('Back');

    expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
  });
});
