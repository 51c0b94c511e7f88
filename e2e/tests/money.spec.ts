import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expect, fillField, findText, openTab, pressButton, signUp, test } from '../support/test';

function decodeQrCode(image: Buffer) {
  const { data, width, height } = PNG.sync.read(image);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function scanScreen(page: Page) {
  await expect(page.getByRole('img', { name: /Payment QR code/ })).toBeVisible();
  return decodeQrCode(await page.screenshot());
}

test.beforeEach(({ board, email }) => board.putMember(email, '12'));

test('check 1: a register match opens Home with the plots', async ({ page, board, email }) => {
  await board.putMember(email, '12', '47a');

  await signUp(page, ` ${email.toUpperCase()} `);

  await expect(findText(page, 'Total debt · 2 plots')).toBeVisible();
  await expect(findText(page, board.name)).toBeVisible();
});

test('check 3: the code holds the debt and the plot number', async ({ page, board, email }) => {
  await board.putAccrual({ amountKop: 245000 });
  await signUp(page, email);

  await pressButton(page, 'Pay');

  expect(await scanScreen(page)).toContain('|Sum=245000|Purpose=Участок 12, взносы за 10.2025|');
});

test('check 4: the breakdown adds up to the outstanding sum', async ({ page, board, email }) => {
  await board.putAccrual({
    amountKop: 300000,
    formulaText: 'Rate × area',
    formulaInputs: [{ label: 'Area', value: '600', unit: 'm²' }],
    penalties: [
      { from: '2025-11-16', to: '2025-11-30', days: 15, ratePct: '0.1', amountKop: 4500 },
    ],
  });
  await board.put('payments', {
    externalId: 'transfer',
    plotExternalId: '12',
    date: '2025-11-30',
    amountKop: 150000,
    source: 'Bank transfer',
    allocations: [{ accrualExternalId: 'road', amountKop: 150000 }],
  });
  await signUp(page, email);
  await openTab(page, 'My plot');

  await pressButton(page, /^Road repair/);

  const breakdown = page.getByRole('heading', { name: 'Why this amount' }).locator('../..');
  await expect(breakdown).toContainText(
    /Rate × area.*Area: 600 m².*15 days at 0.1% a day.*Bank transfer/,
  );
  await expect(breakdown.getByText('₽')).toHaveText([
    '3,000.00 ₽',
    '+45.00 ₽',
    '−1,500.00 ₽',
    '1,545.00 ₽',
  ]);
});

test('check 11: paper documents show their state and date', async ({ page, board, email }) => {
  await board.put(
    'documents',
    {
      externalId: 'application',
      plotExternalId: '12',
      title: 'Membership application',
      receivedAt: '2024-05-14',
    },
    { externalId: 'extract', plotExternalId: '12', title: 'Land register extract' },
  );
  await signUp(page, email);

  await openTab(page, 'My plot');

  await expect(findText(page, 'Membership application').locator('..')).toContainText(
    'Received 14 May 2024',
  );
  await expect(findText(page, 'Land register extract').locator('..')).toContainText('Missing');
});

test('the code follows a typed amount', async ({ page, email }) => {
  await signUp(page, email);
  await pressButton(page, 'Pay');

  await fillField(page, 'Amount', '1 024,35');

  expect(await scanScreen(page)).toContain('|Sum=102435|');
});

test('the code exported in the dark theme has an opaque white margin and the payload on screen', async ({
  page,
  board,
  email,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await board.putAccrual();
  await signUp(page, email);
  await pressButton(page, 'Pay');
  const payloadOnScreen = await scanScreen(page);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Save or share the code');

  const image = await readFile(await (await download).path());
  const { data, width } = PNG.sync.read(image);
  expect(new Set(data.subarray(0, width * 4 * 40))).toEqual(new Set([255]));
  expect(payloadOnScreen).toContain('|Sum=245000|');
  expect(decodeQrCode(image)).toBe(payloadOnScreen);
});
