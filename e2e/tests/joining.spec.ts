import type { Page } from '@playwright/test';

import { decideApplication, listPendingApplications } from '../support/applications';
import type { Board } from '../support/board';
import { expect, fillField, findText, openTab, pressButton, signUp, test } from '../support/test';

async function submitJoinForm(page: Page, board: Board, phone = '8 (900) 123-45-67') {
  await fillField(page, 'Name or region', board.name.toUpperCase());
  await pressButton(page, new RegExp(`^${board.name}`));
  await fillField(page, 'Full name', 'Pavel Orlov');
  await fillField(page, 'Plot numbers', '31');
  await fillField(page, 'Phone', phone);
  await pressButton(page, 'Submit application');
}

async function applyToJoin(page: Page, board: Board, email: string) {
  await signUp(page, email);
  await submitJoinForm(page, board);
  await expect(findText(page, 'Pending')).toBeVisible();
}

async function applyForExtraPlot(page: Page, board: Board, email: string) {
  await board.putMember(email, '12');
  await signUp(page, email);
  await openTab(page, 'My plot');
  await pressButton(page, 'Another plot of mine');
  await fillField(page, 'Plot number', '47a');
  await pressButton(page, 'Submit application');
  await expect(findText(page, 'Pending')).toBeInViewport();
}

test('check 2: an approval opens Home without a restart', async ({ page, board, email }) => {
  await applyToJoin(page, board, email);

  // An entry under another address, so that the approval links it and not a register match.
  await board.putMember('entry@example.org', '31');
  await decideApplication(board, { status: 'approved', memberExternalId: 'entry@example.org' });

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(findText(page, board.name)).toBeVisible();
});

test('the board gets the phone number in one form', async ({ page, board, email }) => {
  await applyToJoin(page, board, email);

  expect(await listPendingApplications(board)).toMatchObject([
    { kind: 'join', fullName: 'Pavel Orlov', plotNumbers: '31', phone: '+79001234567' },
  ]);
});

test('an incomplete phone number is refused with the cause', async ({ page, board, email }) => {
  await signUp(page, email);

  await submitJoinForm(page, board, '900 12');

  await expect(page.getByRole('alert')).toHaveText(/^Enter the full phone number/);
});

test('a rejected applicant reads the reason and applies again', async ({ page, board, email }) => {
  await applyToJoin(page, board, email);
  await decideApplication(board, { status: 'rejected', reason: 'Plot 31 has another owner' });
  await expect(findText(page, 'Plot 31 has another owner')).toBeVisible();

  await pressButton(page, 'Apply again');
  await fillField(page, 'Plot numbers', '13');
  await pressButton(page, 'Submit application');

  await expect(findText(page, 'Pending')).toBeVisible();
  expect(await listPendingApplications(board)).toMatchObject([
    { fullName: 'Pavel Orlov', plotNumbers: '13' },
  ]);
});

test('an applicant withdraws and applies again', async ({ page, board, email }) => {
  await applyToJoin(page, board, email);

  await pressButton(page, 'Withdraw the application');
  await pressButton(page, 'Withdraw');

  await expect(page.getByRole('heading', { name: 'Find association' })).toBeVisible();
  expect(await listPendingApplications(board)).toEqual([]);
  await submitJoinForm(page, board);
  await expect(findText(page, 'Pending')).toBeVisible();
});

test("an applicant cannot open a member's screen", async ({ page, email }) => {
  await signUp(page, email);

  await page.goto('/payments');

  await expect(page.getByRole('heading', { name: 'Find association' })).toBeVisible();
});

test('check 10: an approved extra plot gets its tab', async ({ page, board, email }) => {
  await applyForExtraPlot(page, board, email);
  expect(await listPendingApplications(board)).toMatchObject([
    { kind: 'extra_plot', plotNumbers: '47a' },
  ]);

  await board.putMember(email, '12', '47a');
  await decideApplication(board, { status: 'approved', memberExternalId: email });

  await expect(page.getByRole('tab', { name: 'Plot 47a' })).toBeVisible();
  await expect(findText(page, 'Approved')).toBeVisible();
});

test('a rejected extra plot shows the reason', async ({ page, board, email }) => {
  await applyForExtraPlot(page, board, email);

  await decideApplication(board, { status: 'rejected', reason: 'Bring the deed' });

  await expect(findText(page, "The board's reason: Bring the deed")).toBeVisible();
});
