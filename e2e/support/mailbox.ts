import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { serverLogPath } from './environment';
import { expect, PASSWORD } from './test';

type LinkPath = '/confirm-email' | '/reset-password';

/** The dev server prints a mail instead of sending it, with the link on the second line. */
const MAIL_PATTERN = /^Mail to (\S+): .*\n {2}(\S+)\n/gm;
const DELIVERY_TIMEOUT_MS = 45_000;

async function findMailLink(email: string, path: LinkPath) {
  const log = await readFile(serverLogPath, 'utf8');
  return [...log.matchAll(MAIL_PATTERN)].findLast(
    ([, recipient, link]) => recipient === email && link?.includes(`${path}?`),
  )?.[2];
}

/** Returns the newest link to `path` that the server has mailed to `email`. */
export async function waitForMailLink(email: string, path: LinkPath) {
  await expect
    .poll(() => findMailLink(email, path), {
      message: `a mail to ${email} with a link to ${path}`,
      timeout: DELIVERY_TIMEOUT_MS,
    })
    .toBeDefined();
  return (await findMailLink(email, path))!;
}

/** Follows the mailed link in a second tab, in either language, while the app stays open in `page`. */
export async function confirmEmail(page: Page, email: string) {
  const linkPage = await page.context().newPage();
  await linkPage.goto(await waitForMailLink(email, '/confirm-email'));
  const passwordInput = linkPage.locator('input[name=password]');
  await passwordInput.fill(PASSWORD);
  await passwordInput.press('Enter');
  await expect(linkPage).toHaveTitle(/E-mail confirmed|Почта подтверждена/);
  await linkPage.close();
}
