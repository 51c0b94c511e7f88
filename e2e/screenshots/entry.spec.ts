import { demoEmails } from '../dev/demo-logins';
import { expect, fillField, findText, pressButton } from '../support/test';
import { defineScene, interceptApi, waitUntilLoaded } from './capture';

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

defineScene('forgot password', async ({ page, text, open, capture }) => {
  await interceptApi(page, /^\/auth\/reset$/, { status: 202, json: {} });
  await open('/', null);
  await pressButton(page, text.auth.forgotPassword);
  await capture('forgot-password');
  await pressButton(page, text.auth.reset.action);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('forgot-password-refused');
  await fillField(page, text.auth.email, demoEmails.en);
  await pressButton(page, text.auth.reset.action);
  await expect(findText(page, text.auth.reset.doneTitle)).toBeVisible();
  await capture('forgot-password-done');
});

defineScene('not found', async ({ page, open, capture }) => {
  await open('/no-such-screen');
  await waitUntilLoaded(page);
  await capture('not-found');
});

defineScene('crash', async ({ page, text, open, capture }) => {
  await interceptApi(page, /^\/plots/, { json: { items: [null] } });
  await open('/');
  await expect(page.getByRole('heading', { name: text.common.crash.title })).toBeVisible();
  await capture('crash');
});
