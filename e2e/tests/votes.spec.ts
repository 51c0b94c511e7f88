import type { VoteRecord } from '@kalitka/api-types/records';
import type { Page } from '@playwright/test';

import { confirmEmail } from '../support/mailbox';
import { expect, findText, openTab, pressButton, signUp, test } from '../support/test';

const MS_PER_DAY = 86_400_000;

const vote: VoteRecord = {
  externalId: 'budget',
  title: 'Budget',
  status: 'open',
  opensAt: new Date(Date.now() - MS_PER_DAY).toISOString(),
  closesAt: new Date(Date.now() + 5 * MS_PER_DAY).toISOString(),
  quorumPct: 50,
  eligibleCount: 10,
  paperBallotCount: 4,
  questions: [
    { externalId: 'budget', text: 'Approve the budget', paperForCount: 4 },
    { externalId: 'barrier', text: 'Fit a barrier', paperForCount: 2, paperAgainstCount: 2 },
  ],
};

function findOption(page: Page, question: string, name: string) {
  return page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });
}

test.beforeEach(async ({ page, board, email }) => {
  await board.putMember(email, '12');
  await board.put('votes', vote);
  await signUp(page, email);
});

test('check 7: a ballot is cast once, and results follow the close', async ({
  page,
  board,
  email,
}) => {
  await confirmEmail(page, email);
  await openTab(page, 'Votes');
  await pressButton(page, /^Budget.*Not voted/);

  await findOption(page, 'Approve the budget', 'For').click();
  await findOption(page, 'Fit a barrier', 'Against').click();
  await pressButton(page, 'Submit ballot');
  await page.getByRole('dialog').getByRole('button', { name: 'Submit ballot' }).click();
  await expect(findText(page, /^Your ballot was accepted/)).toBeVisible();

  await page.reload();
  await expect(findOption(page, 'Fit a barrier', 'Against')).toBeChecked();
  await expect(page.getByRole('radio', { disabled: true })).toHaveCount(6);
  await expect(page.getByRole('button', { name: 'Ballot submitted' })).toBeDisabled();

  await board.put('votes', { ...vote, status: 'closed' });

  for (const text of ['Quorum met', '5 of 10 voted', 'For 5', 'Against 3', 'You voted: Against']) {
    await expect(findText(page, text)).toBeVisible();
  }
});

test('confirming the e-mail unlocks an open ballot', async ({ page, email }) => {
  await pressButton(page, /^Budget/);
  await expect(findText(page, /^To vote, confirm your e-mail/)).toBeVisible();
  await expect(findOption(page, 'Fit a barrier', 'For')).toBeDisabled();

  await confirmEmail(page, email);

  await expect(findOption(page, 'Fit a barrier', 'For')).toBeEnabled();
});
