import { demoEmails } from '../dev/demo-logins';
import { chooseFile, PDF_CONTENT } from '../support/attachments';
import { expect, fillField, findText, pressButton } from '../support/test';
import {
  captureLoadStates,
  defineScene,
  interceptApi,
  type Scene,
  waitUntilLoaded,
} from './capture';

const drafts = {
  en: 'Thank you. Could he also look at the lamp by the pond? It flickers in the evening.',
  ru: 'Спасибо. А можно заодно посмотреть фонарь у пруда? Вечером он мигает.',
};
const FILE_NAME = 'Квитанция №5.pdf';

async function captureThreadScreens(scene: Scene, suffix: string, email?: string) {
  const { page, text, open, capture } = scene;
  // The demo thread must stay unread.
  await interceptApi(page, /\/read$/, 'hang');
  await open('/messages', email);
  await waitUntilLoaded(page);
  await capture(`threads${suffix}`);
  await page.getByRole('button', { name: text.messages.authors.board }).first().click();
  await expect(page.getByRole('textbox', { name: text.messages.message })).toBeVisible();
  await capture(`thread${suffix}`);
}

defineScene('messages', async (scene) => {
  const { page, language, text, capture } = scene;
  await captureThreadScreens(scene, '');
  await pressButton(page, text.messages.attachment.add);
  await chooseFile(page, text.messages.attachment.pdf, FILE_NAME, Buffer.from('plain text'));
  await expect(findText(page, text.files.problems.notPdf)).toBeVisible();
  await capture('thread-wrong-file');
  await chooseFile(page, text.messages.attachment.pdf, FILE_NAME, PDF_CONTENT);
  await expect(findText(page, FILE_NAME)).toBeVisible();
  await fillField(page, text.messages.message, drafts[language]);
  await page.context().setOffline(true);
  await pressButton(page, text.messages.send);
  await expect(findText(page, text.common.errors.connection)).toBeVisible();
  await capture('thread-offline');
});

defineScene('messages with awkward data', (scene) =>
  captureThreadScreens(scene, '-awkward', demoEmails.awkward),
);

defineScene('new question', async ({ page, language, text, open, capture }) => {
  await interceptApi(page, /^\/uploads$/, 'hang');
  await open('/new-question');
  await waitUntilLoaded(page);
  await capture('new-question');
  await pressButton(page, text.messages.send);
  await capture('new-question-refused');
  await fillField(page, text.messages.subject, language === 'ru' ? 'Фонарь' : 'Street light');
  await fillField(page, text.messages.question, drafts[language]);
  await chooseFile(page, text.messages.attachment.pdf, FILE_NAME, PDF_CONTENT);
  await expect(findText(page, FILE_NAME)).toBeVisible();
  await pressButton(page, text.messages.send);
  await capture('new-question-sending');
});

defineScene('threads states', (scene) =>
  captureLoadStates(scene, 'threads', '/messages', /^\/threads/, { items: [], unreadCount: 0 }),
);
defineScene('thread states', (scene) =>
  captureLoadStates(scene, 'thread', '/threads/any', /^\/messages/),
);
