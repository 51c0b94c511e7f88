import { expect, fillField, pressButton } from '../support/test';
import { defineScene, waitUntilLoaded } from './capture';

defineScene('sign in and sign up', async ({ page, text, open, capture }) => {
  await open('/', null);
  await waitUntilLoaded(page);
  await capture('sign-in');
  await fillField(page, text.auth.email, `nobody-${Date.now()}@example.com`);
  await fillField(page, text.auth.password, 'wrong password');
  await pressButton(page, text.auth.signIn);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-refused');
  await pressButton(page, text.auth.createAccount);
  await capture('sign-up');
  await pressButton(page, text.auth.signUp);
  await capture('sign-up-refused');
});

defineScene('not found', async ({ page, open, capture }) => {
  await open('/no-such-screen');
  await waitUntilLoaded(page);
  await capture('not-found');
});
