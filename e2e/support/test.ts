import { randomBytes, randomUUID } from 'node:crypto';

import { expect, type Page, test as baseTest } from '@playwright/test';

import { Board } from './board';

export const PASSWORD = 'correct horse';

export const test = baseTest.extend<{ board: Board; email: string; failOnPageError: void }>({
  board: async ({}, use) => use(await Board.create(`Grove ${randomUUID().slice(0, 8)}`)),
  email: async ({}, use) => use(`${randomUUID()}@example.com`),
  // The server limits /auth/* requests for each client address, so every test gets its own.
  extraHTTPHeaders: async ({}, use) => use({ 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` }),
  failOnPageError: [
    async ({ page }, use) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Covered screens stay in the page, so text is looked up among visible elements. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function signUp(page: Page, email: string) {
  await page.goto('/sign-up');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign up');
  await expect(page.getByRole('button', { name: 'Profile' })).toBeVisible();
}
