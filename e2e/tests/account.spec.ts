import type { Page } from '@playwright/test';

import { confirmEmail, waitForMailLink } from '../support/mailbox';
import { expect, fillField, findText, PASSWORD, pressButton, signUp, test } from '../support/test';

const NEW_PASSWORD = 'battery staple';

async function signIn(page: Page, email: string, password: string) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function signOut(page: Page) {
  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test.beforeEach(async ({ page, board, email }) => {
  await board.putMember(email, '12');
  await signUp(page, email);
});

test('the mailed link confirms the address and removes the notice', async ({ page, email }) => {
  await expect(findText(page, /^Confirm your e-mail/)).toBeVisible();

  await confirmEmail(page, email);

  await expect(findText(page, /^Confirm your e-mail/)).toBeHidden();
  await pressButton(page, 'Profile');
  await expect(findText(page, 'Anna Sokolova')).toBeVisible();
});

test('a reset leads from the mailed link to sign-in', async ({ page, context, board, email }) => {
  await signOut(page);
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send the link');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();

  const linkPage = await context.newPage();
  await linkPage.goto(await waitForMailLink(email, '/reset-password'));
  await fillField(linkPage, 'New password', NEW_PASSWORD);
  await pressButton(linkPage, 'Save password');
  await expect(linkPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await linkPage.close();
  await pressButton(page, 'Back to sign-in');
  await signIn(page, email, NEW_PASSWORD);

  await expect(findText(page, board.name)).toBeVisible();
});

test('signing out offline leaves nothing stored', async ({ page, context, board }) => {
  await expect.poll(() => readStorage(page)).toContain(board.name);
  await context.setOffline(true);

  await signOut(page);

  await expect.poll(() => readStorage(page)).toBe('{}');
});

test('the server keeps the notification setting', async ({ page, email }) => {
  await pressButton(page, 'Profile');
  const updateResponse = page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await updateResponse;
  await pressButton(page, 'Back');

  await signOut(page);
  await signIn(page, email, PASSWORD);
  await pressButton(page, 'Profile');

  await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test('a deleted account cannot sign in', async ({ page, email }) => {
  await pressButton(page, 'Profile');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');
  await expect(findText(page, 'Your account has been deleted.')).toBeVisible();

  await signIn(page, email, PASSWORD);

  await expect(findText(page, 'Wrong e-mail or password')).toBeVisible();
});
