import type { Page } from '@playwright/test';

import { BUNDLED_API_HOST } from '../support/environment';
import { pickPhoto, putMeter } from '../support/meters';
import { expect, fillField, findText, openTab, pressButton, signUp, test } from '../support/test';

const WINTER_MS = 180 * 24 * 60 * 60_000;

/** A phone holds the app itself, so the preview's files stay reachable and only the network state and the API go. */
async function restartWithoutNetwork(page: Page, url: string) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(
    ({ hostname }) => hostname === BUNDLED_API_HOST,
    (route) => route.abort(),
  );
  await page.goto(url);
}

test.beforeEach(async ({ page, board, email }) => {
  await board.putMember(email, '12');
  await board.putAccrual();
  await putMeter(board, '1520');
  await signUp(page, email);
  // The breakdown is the last thing that the app prefetches.
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"breakdown"'));
});

test('check 9: offline, My plot shows saved data and a reading is blocked', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await openTab(page, 'My plot');
  await expect(findText(page, /^Offline · saved at/).last()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Road repair/ })).toBeVisible();
  await pressButton(page, /^Electricity, day/);
  await pressButton(page, 'Submit reading');
  await fillField(page, 'New reading', '1534');
  await pressButton(page, 'Submit reading');

  await expect(findText(page, 'No connection')).toBeVisible();
});

test('a cold start months later opens Home and draws the payment code', async ({ page }) => {
  await page.clock.install({ time: Date.now() + WINTER_MS });

  await restartWithoutNetwork(page, '/');

  await expect(findText(page, /^Offline · saved at \d\d:\d\d, \d/)).toBeVisible();
  await pressButton(page, 'Pay');
  await expect(page.getByRole('img', { name: /Payment QR code/ })).toBeVisible();
});

test('a draft with its photo outlasts a restart, and goes when the member sends it', async ({
  page,
}) => {
  await pressButton(page, 'Meters');
  await pressButton(page, 'Submit reading: Electricity, day');
  await fillField(page, 'New reading', '1534');
  await pickPhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await page.goto('/meters');
  await expect(findText(page, 'Waiting to be sent: 1,534 kWh, photo')).toBeVisible();
  await pressButton(page, /^Review and send/);
  await pressButton(page, 'Submit reading');

  await expect(
    page.getByRole('button', { name: /Photo of the display.*1,534.kWh.*Sent/ }),
  ).toBeVisible();
});
