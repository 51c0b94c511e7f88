import { confirmEmail } from '../support/mailbox';
import { expect, findText, signUp, test } from '../support/test';

test.beforeEach(({ board, email }) => board.putMember(email, '12'));

test('the mailed link confirms the address and removes the notice', async ({ page, email }) => {
  await signUp(page, email);
  await expect(findText(page, /^Confirm your e-mail/)).toBeVisible();

  await confirmEmail(page, email);

  await page.reload();
  await expect(findText(page, /^Total debt|^No debt/).first()).toBeVisible();
  await expect(findText(page, /^Confirm your e-mail/)).toBeHidden();
});
