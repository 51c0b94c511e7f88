import { demoEmails } from '../dev/demo-logins';
import { expect, findText } from '../support/test';
import {
  captureLoadStates,
  defineScene,
  interceptApi,
  type Scene,
  waitUntilLoaded,
} from './capture';

async function captureNewsScreens({ page, text, capture }: Scene, suffix: string) {
  await waitUntilLoaded(page);
  await capture(`news${suffix}`);
  await page.getByRole('button', { name: text.news.types.event }).first().click();
  await capture(`news-item${suffix}`);
}

defineScene('news', async (scene) => {
  await scene.open('/news');
  await captureNewsScreens(scene, '');
  await scene.page.context().setOffline(true);
  await scene.capture('news-item-offline');
});

defineScene('news with awkward data', async (scene) => {
  await scene.open('/news', demoEmails.awkward);
  await captureNewsScreens(scene, '-awkward');
});

defineScene('home without its sections', async ({ page, text, open, capture }) => {
  const sectionPaths = /^\/(votes|threads|news)$/;
  await interceptApi(page, sectionPaths, 'hang');
  await open('/');
  await expect(findText(page, text.billing.pay)).toBeVisible();
  await capture('home-sections-loading');
  await interceptApi(page, sectionPaths, { status: 503, json: {} });
  await page.reload();
  await expect(findText(page, text.common.errors.activity)).toBeVisible();
  await capture('home-sections-failed');
});

defineScene('home offline', async ({ page, open, capture }) => {
  await open('/');
  await waitUntilLoaded(page);
  await page.context().setOffline(true);
  await capture('home-offline');
});

defineScene('news states', (scene) =>
  captureLoadStates(scene, 'news', '/news', /^\/news/, { items: [] }),
);
defineScene('news item states', (scene) =>
  captureLoadStates(scene, 'news-item', '/news/any', /^\/news\//),
);
