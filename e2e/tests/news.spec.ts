import { expect, findText, pressButton, signUp, test } from '../support/test';

test('a published event reaches Home and opens with its link', async ({ page, board, email }) => {
  await board.putMember(email, '12');
  await signUp(page, email);
  await expect(findText(page, 'No news')).toBeVisible();

  await board.put('news', {
    externalId: 'meeting',
    type: 'event',
    title: 'General meeting',
    body: '<b>Agenda</b>: https://example.com/agenda.',
    eventAt: '2025-05-23T09:00:00Z',
    place: 'Board house',
    publishedAt: '2025-05-01T09:00:00Z',
  });
  await pressButton(page, /General meeting/);

  await expect(findText(page, '23 May 2025, 12:00')).toBeVisible();
  await expect(findText(page, 'Board house')).toBeVisible();
  await expect(findText(page, '<b>Agenda</b>: https://example.com/agenda.')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText('https://example.com/agenda');
});
