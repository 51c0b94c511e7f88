import type { Page } from '@playwright/test';

import type { Board } from '../support/board';
import { pickPhoto, putMeter } from '../support/meters';
import { expect, fillField, findText, pressButton, signUp, test } from '../support/test';

type SentReading = { id: string; value: string; photoId?: string };

async function listSentReadings(board: Board) {
  return (await board.send<{ items: SentReading[] }>('GET', '/records/readings?status=sent')).items;
}

async function submitValue(page: Page, text: string) {
  await fillField(page, 'New reading', text);
  await pressButton(page, 'Submit reading');
}

test.beforeEach(async ({ page, board, email }) => {
  await board.putMember(email, '12');
  await putMeter(board, '1520');
  await signUp(page, email);
  await pressButton(page, 'Meters');
  await pressButton(page, 'Submit reading: Electricity, day');
});

test('check 5: a low reading is rejected', async ({ page, board }) => {
  await submitValue(page, '1500');

  await expect(findText(page, 'Reading is lower than the previous one')).toBeVisible();
  expect(await listSentReadings(board)).toEqual([]);
});

test('check 6: a reading with a photo shows in the history as sent', async ({ page, board }) => {
  await pickPhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await submitValue(page, '1534');

  const row = page.getByRole('button', { name: /Photo of the display.*1,534.kWh.*Sent/ });
  await expect(row).toBeVisible();
  await expect
    .poll(() => row.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  const [reading] = await listSentReadings(board);
  const { url } = await board.send<{ url: string }>(
    'GET',
    `/records/uploads/${reading?.photoId}/url`,
  );
  const photo = await (await fetch(url)).blob();
  expect(photo.type).toBe('image/jpeg');
  expect(photo.size).toBeLessThanOrEqual(1_000_000);
});

test("a second reading replaces today's after a confirmation", async ({ page, board }) => {
  await submitValue(page, '1534');
  await expect(findText(page, /^Reading sent/)).toBeVisible();
  await pressButton(page, 'Submit reading');

  await submitValue(page, '1543');
  await pressButton(page, 'Replace');

  await expect(findText(page, /^Reading sent/)).toBeVisible();
  expect((await listSentReadings(board)).map(({ value }) => value)).toEqual(['1543']);
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Meters' })).toBeVisible();
});

test("the board's rejection appears live, with its reason", async ({ page, board }) => {
  await submitValue(page, '1520');
  await expect(findText(page, /^Reading sent/)).toBeVisible();
  const [reading] = await listSentReadings(board);

  await board.send('POST', `/records/readings/${reading?.id}/decision`, {
    status: 'rejected',
    reason: 'The display shows 1620',
  });

  await expect(findText(page, 'The display shows 1620')).toBeVisible();
});

test('a new meter takes a value below that of the one it replaced', async ({ page, board }) => {
  await board.put('meters', {
    externalId: '04418273',
    plotExternalId: '12',
    type: 'electricity_day',
    serial: '04418273',
    archived: true,
  });
  await putMeter(board, '0', '05500001');
  await pressButton(page, 'Close');
  await pressButton(page, 'Submit reading: Electricity, day');

  await submitValue(page, '12');

  await expect(findText(page, 'Today · +12 kWh')).toBeVisible();
});
