import { buildNewsItem, buildThread, buildVote } from '@test/community-fixtures';
import { mockJson } from '@test/mock-server';
import { pressButton, renderSignedInApp, setOnline } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const FAILURE_TEXT = 'Some votes, messages or news could not be loaded.';

async function openHomeWithFailures() {
  for (const path of ['/votes', '/threads', '/news']) mockJson('get', path, {}, 503);
  await renderSignedInApp();
  await screen.findByText(FAILURE_TEXT);
}

it('counts down to the close of an open vote', async () => {
  mockJson('get', '/votes', { items: [buildVote()] });
  await renderSignedInApp();

  expect(await screen.findByText(/Closes in \d+ days/)).toBeOnTheScreen();
});

it('shows the unread count on Home and on the tab', async () => {
  mockJson('get', '/threads', { items: [buildThread({ unreadCount: 2 })], unreadCount: 2 });
  await renderSignedInApp();

  expect(await screen.findByText('2 unread messages')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Messages, unread: 2' })).toBeOnTheScreen();
});

it('shows the latest three news items', async () => {
  const items = ['1', '2', '3', '4'].map((id) => buildNewsItem({ id, title: `Item ${id}` }));
  mockJson('get', '/news', { items });
  await renderSignedInApp();

  expect(await screen.findAllByText(/^Item \d/)).toHaveLength(3);
});

it('loads every failed section with one "Try again"', async () => {
  await openHomeWithFailures();
  mockJson('get', '/votes', { items: [buildVote()] });
  mockJson('get', '/news', { items: [buildNewsItem()] });

  await pressButton('Try again');

  expect(await screen.findByText('Budget')).toBeOnTheScreen();
  expect(await screen.findByText('Power off on Thursday')).toBeOnTheScreen();
});

it('shows the offline banner instead of the failure notice', async () => {
  await openHomeWithFailures();

  setOnline(false);

  expect(await screen.findByText(/^Offline · saved at/)).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});
