import { expect, findText, signUp, test } from '../support/test';

test.beforeEach(async ({ page, board, email }) => {
  await board.putMember(email, '12');
  await signUp(page, email);
  await expect(findText(page, 'No debt')).toBeVisible();
});

test('a posted accrual changes the debt on Home by itself', async ({ page, board }) => {
  await board.putAccrual({ amountKop: 245000 });

  await expect(findText(page, '2,450.00 ₽')).toBeVisible();
});

test('a change made while the phone was offline appears when it is back', async ({
  page,
  context,
  board,
}) => {
  await context.setOffline(true);
  await expect(findText(page, /^Offline/)).toBeVisible();
  await board.putAccrual({ amountKop: 245000 });

  await context.setOffline(false);

  await expect(findText(page, '2,450.00 ₽')).toBeVisible();
});

test('a member who is removed from the register leaves Home at once', async ({
  page,
  board,
  email,
}) => {
  await board.send('DELETE', `/records/members/${email}`);

  await expect(page.getByRole('tab', { name: 'My plot' })).toBeHidden();
});
