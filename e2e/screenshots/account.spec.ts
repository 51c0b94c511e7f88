import type { Account } from '@kalitka/api-types';

import { demoEmails } from '../dev/demo-logins';
import { apiUrl } from '../support/environment';
import { expect, fillField, findText, pressButton } from '../support/test';
import {
  captureLoadStates,
  defineScene,
  getDemoSession,
  interceptApi,
  type Scene,
  waitUntilLoaded,
} from './capture';

const ACCOUNT_PATH = /^\/me$/;

/** Opens `url` as a demo member whose account is changed only in the app's view. */
async function openWithAccount({ page, open }: Scene, url: string, overrides: Partial<Account>) {
  const { token } = await getDemoSession(demoEmails.en);
  const response = await fetch(`${apiUrl}/me`, { headers: { Authorization: `Bearer ${token}` } });
  const account = (await response.json()) as Account;
  await interceptApi(page, ACCOUNT_PATH, { json: { ...account, ...overrides } });
  await open(url, account.email);
  await waitUntilLoaded(page);
}

defineScene('profile', async ({ page, text, open, capture }) => {
  const { language, appearance, signOut } = text.account;
  await open('/profile');
  await waitUntilLoaded(page);
  await capture('profile');
  for (const [name, buttonName, closeLabel] of [
    ['language', language.title, text.common.close],
    ['appearance', appearance.title, text.common.close],
    ['sign-out', signOut.action, signOut.cancel],
  ] as const) {
    await pressButton(page, new RegExp(`^${buttonName}`));
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(`profile-${name}`);
    await pressButton(page, closeLabel);
  }
  await page.context().setOffline(true);
  await page.getByRole('switch').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('profile-offline');
});

defineScene('profile with awkward data', async ({ page, open, capture }) => {
  await open('/profile', demoEmails.awkward);
  await waitUntilLoaded(page);
  await capture('profile-awkward');
});

defineScene('profile of an unconfirmed applicant', async (scene) => {
  await openWithAccount(scene, '/profile', {
    status: 'applicant',
    emailConfirmed: false,
    notificationsEnabled: false,
    fullName: undefined,
    association: undefined,
  });
  await scene.capture('profile-applicant');
});

defineScene('profile states', (scene) =>
  captureLoadStates(scene, 'profile', '/profile', ACCOUNT_PATH),
);

defineScene('e-mail confirmation', async (scene) => {
  const { page, text, capture } = scene;
  await openWithAccount(scene, '/', { emailConfirmed: false, fullName: undefined });
  await capture('home-unconfirmed');
  for (const [name, status] of [
    ['failed', 503],
    ['sent', 202],
  ] as const) {
    await interceptApi(page, /^\/auth\/confirmation$/, { status, json: {} });
    await pressButton(page, text.account.confirmation.resend);
    await expect(page.getByRole('alert')).toBeVisible();
    await capture(`home-confirmation-${name}`);
  }
});

defineScene('privacy', async ({ page, open, capture }) => {
  await open('/privacy', null);
  await waitUntilLoaded(page);
  await capture('privacy');
});

defineScene('account deletion', async (scene) => {
  const { page, text, capture } = scene;
  const { deletion } = text.account;
  await openWithAccount(scene, '/delete-account', {});
  await capture('delete-account');
  await pressButton(page, deletion.action);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('delete-account-refused');
  await fillField(page, text.auth.password, 'any password');
  await pressButton(page, deletion.action);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('delete-account-review');
  await pressButton(page, deletion.confirm);
  await expect(findText(page, deletion.done)).toBeVisible();
  await capture('delete-account-done');
});
