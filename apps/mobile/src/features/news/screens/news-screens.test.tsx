import type { NewsItem } from '@kalitka/api-types';
import { buildNewsItem } from '@test/community-fixtures';
import { association, buildAccount } from '@test/fixtures';
import { mockJson } from '@test/mock-server';
import { pressButton, renderSignedInApp, setOnline } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

async function openItem(item: NewsItem) {
  mockJson('get', '/news/news-1', item);
  await renderSignedInApp('/news/news-1');
  await screen.findByText(item.title);
}

it("shows an event's badge, date and place in the feed", async () => {
  const event = { type: 'event', eventAt: '2020-05-23T12:00:00', place: 'Board house' } as const;
  mockJson('get', '/news', { items: [buildNewsItem(event)] });
  await renderSignedInApp('/news');

  expect(await screen.findByText('Event')).toBeOnTheScreen();
  expect(screen.getByText('23 May 2020, 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Board house')).toBeOnTheScreen();
});

it('opens an item offline from the feed', async () => {
  mockJson('get', '/news', { items: [buildNewsItem({ body: 'See https://example.com' })] });
  await renderSignedInApp('/news');
  await screen.findByText('Announcement');
  setOnline(false);

  await pressButton(/Power off/);

  expect(await screen.findByRole('link', { name: 'https://example.com' })).toBeOnTheScreen();
});

it('says that a removed item is gone', async () => {
  mockJson('get', '/news', { items: [buildNewsItem()] });
  mockJson('get', '/news/news-1', { code: 'not_found', message: 'Not found' }, 404);
  await renderSignedInApp('/news');

  await pressButton(/Power off/);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('dials a phone number in the text', async () => {
  await openItem(buildNewsItem({ body: 'Call 8 (900) 000-00-01.' }));

  fireEvent.press(screen.getByRole('link', { name: '8 (900) 000-00-01' }));

  expect(openUrl).toHaveBeenCalledWith('tel:+79000000001');
});

it('says so when no app can open a link', async () => {
  await openItem(buildNewsItem({ body: 'Call 8 (900) 000-00-01.' }));
  openUrl.mockRejectedValueOnce(new Error('No activity found'));

  fireEvent.press(screen.getByRole('link'));

  expect(await screen.findByText('No app on this device can open this.')).toBeOnTheScreen();
});

it("dials the board's phone from the account", async () => {
  const phone = '+7 900 000-00-02';
  mockJson('get', '/me', buildAccount({ association: { ...association, phone } }));
  await renderSignedInApp('/news');

  await pressButton(/^Call the board/);

  expect(openUrl).toHaveBeenCalledWith('tel:+79000000002');
});
