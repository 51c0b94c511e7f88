import type { Page } from '@playwright/test';

import { chooseFile, PDF_CONTENT } from '../support/attachments';
import type { Board } from '../support/board';
import { apiUrl } from '../support/environment';
import { expect, fillField, findText, openTab, pressButton, signUp, test } from '../support/test';

const FILE_NAME = 'Квитанция №5.pdf';

async function writeQuestion(page: Page) {
  await openTab(page, 'Messages');
  await expect(findText(page, 'No messages yet')).toBeVisible();
  await pressButton(page, 'New question');
  await fillField(page, 'Subject', 'Street light');
  await fillField(page, 'Your question', 'It has been out since Friday.');
}

async function sendQuestion(page: Page) {
  await pressButton(page, 'Send');
  await expect(page.getByRole('heading', { name: 'Street light' })).toBeVisible();
}

async function getMessagesPath(board: Board) {
  const { items } = await board.send<{ items: { id: string }[] }>('GET', '/records/threads');
  return `/records/threads/${items[0]?.id}/messages`;
}

test.beforeEach(async ({ page, board, email }) => {
  await board.putMember(email, '12');
  await signUp(page, email);
  await writeQuestion(page);
});

test('check 8: a question with a PDF gets a live reply, and the PDF opens', async ({
  page,
  board,
  context,
}) => {
  await chooseFile(page, 'PDF', FILE_NAME, PDF_CONTENT);
  await expect(findText(page, FILE_NAME)).toBeVisible();
  await sendQuestion(page);

  await board.send('POST', await getMessagesPath(board), { text: 'We will replace the lamp.' });
  await expect(findText(page, 'We will replace the lamp.')).toBeVisible();

  const navigation = context.waitForEvent('request', (request) => request.isNavigationRequest());
  await pressButton(page, `Open ${FILE_NAME}`);
  const response = await fetch((await navigation).url());
  expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF_CONTENT);
  expect(decodeURIComponent(response.headers.get('Content-Disposition')!)).toContain(FILE_NAME);
});

test('a photo is sent without text and shown as a thumbnail', async ({ page }) => {
  await sendQuestion(page);
  await pressButton(page, 'Attach a photo or PDF');
  await chooseFile(page, 'Gallery', 'lamp.png', await page.screenshot());
  await expect(findText(page, /^photo-.*\.jpg$/)).toBeVisible();

  await pressButton(page, 'Send');

  const thumbnail = page.getByRole('button', { name: /^Open photo-/ }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 780);
});

test('a reply counts as unread until its thread is opened', async ({ page, board }) => {
  await sendQuestion(page);
  await pressButton(page, 'Back');

  await board.send('POST', await getMessagesPath(board), { text: 'On Thursday.' });
  await expect(page.getByRole('tab', { name: 'Messages, unread: 1' })).toBeVisible();
  await pressButton(page, /^Street light/);
  await expect(findText(page, 'On Thursday.')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a retry after a lost response makes no duplicate', async ({ page, board }) => {
  await sendQuestion(page);
  await page.route(
    (url) => url.pathname === '/messages' && url.search === '',
    async (route) => {
      await route.fetch({ url: `${apiUrl}/messages` });
      await route.abort();
    },
    { times: 1 },
  );
  await fillField(page, 'Message', 'Any news?');
  await pressButton(page, 'Send');
  await expect(findText(page, 'No connection')).toBeVisible();

  await pressButton(page, 'Send');

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await expect(findText(page, 'Any news?')).toHaveCount(1);
  const { items } = await board.send<{ items: object[] }>('GET', await getMessagesPath(board));
  expect(items).toHaveLength(2);
});
