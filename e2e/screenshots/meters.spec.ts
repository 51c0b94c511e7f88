import type { MeterList } from '@kalitka/api-types';

import { demoEmails } from '../dev/demo-logins';
import { apiUrl } from '../support/environment';
import { pickPhoto } from '../support/meters';
import { expect, fillField, findText, pressButton } from '../support/test';
import {
  captureLoadStates,
  defineScene,
  getDemoSession,
  interceptApi,
  type Scene,
  waitUntilLoaded,
} from './capture';

const DEMO_EMAIL = demoEmails.en;

/** The day register of the demo member, whose last accepted reading is 1520. */
async function fetchDemoMeter() {
  const headers = { Authorization: `Bearer ${(await getDemoSession(DEMO_EMAIL)).token}` };
  const { items } = (await (await fetch(`${apiUrl}/meters`, { headers })).json()) as MeterList;
  return items[0]!;
}

async function openForm({ page, open }: Scene) {
  const meter = await fetchDemoMeter();
  await open(`/meters/${meter.id}/submit`, DEMO_EMAIL);
  await waitUntilLoaded(page);
  return meter;
}

async function submitValue({ page, text }: Scene, value: string) {
  await fillField(page, text.meters.form.value, value);
  await pressButton(page, text.meters.submit);
}

async function captureMeterScreens({ page, text, capture }: Scene, suffix: string) {
  await waitUntilLoaded(page);
  await capture(`meters${suffix}`);
  await page.getByRole('button', { name: text.meters.units.electricity }).first().click();
  await expect(page.getByRole('img', { name: text.meters.chart.title })).toBeVisible();
  await capture(`meter-history${suffix}`);
  await pressButton(page, text.meters.chart.title);
  await capture(`meter-months${suffix}`);
  await pressButton(page, text.common.close);
  await pressButton(page, text.meters.submit);
  await capture(`reading${suffix}`);
}

defineScene('meters', async (scene) => {
  await scene.open('/meters');
  await captureMeterScreens(scene, '');
});

defineScene('meters with awkward data', async (scene) => {
  await scene.open('/meters', demoEmails.awkward);
  await captureMeterScreens(scene, '-awkward');
  await fillField(scene.page, scene.text.meters.form.value, '9999999,999');
  await scene.capture('reading-typed-awkward');
});

defineScene('meter photo', async ({ page, text, open, capture }) => {
  await open(`/meters/${(await fetchDemoMeter()).id}`, DEMO_EMAIL);
  await page.getByRole('button', { name: text.meters.photo.title }).first().click();
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('meter-photo');
  await interceptApi(page, /^\/uploads/, 'abort');
  await page.reload();
  await page.getByRole('button', { name: text.meters.photo.title }).first().click();
  await expect(findText(page, text.files.photoFailed)).toBeVisible();
  await capture('meter-photo-failed');
});

defineScene('reading checks', async (scene) => {
  const { page, text, capture } = scene;
  const meter = await openForm(scene);
  await submitValue(scene, '1500');
  await expect(findText(page, text.meters.errors.tooLow)).toBeVisible();
  await capture('reading-refused');
  await submitValue(scene, '15340');
  await capture('reading-implausible');
  await pressButton(page, text.meters.review.edit);

  const date = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Moscow' });
  const reading = {
    id: 'sent',
    meterId: meter.id,
    value: '1534',
    consumption: '14',
    date,
    status: 'sent',
  };
  await interceptApi(page, /^\/meters$/, 'hang');
  await interceptApi(page, /^\/readings$/, 'hang');
  await page.route(/\/readings$/, (route) =>
    route.fulfill({ json: reading, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await submitValue(scene, '1534');
  await expect(findText(page, text.meters.history.sent)).toBeVisible();
  await capture('reading-done');
  await pressButton(page, text.meters.submit);
  await submitValue(scene, '1543');
  await capture('reading-replace');
});

defineScene('reading with a photo', async (scene) => {
  const { page, text, capture } = scene;
  await openForm(scene);
  await pickPhoto(page, text.files.gallery);
  await expect(findText(page, text.meters.photo.remove)).toBeVisible();
  await interceptApi(page, /^\/uploads$/, { status: 503, json: {} });
  await submitValue(scene, '1534');
  await expect(findText(page, text.meters.photo.omit)).toBeVisible();
  await capture('reading-upload-failed');
  await interceptApi(page, /^\/uploads$/, 'hang');
  await pressButton(page, text.common.retry);
  await capture('reading-uploading');
});

defineScene('reading without the camera', async (scene) => {
  const { page, text, capture } = scene;
  await openForm(scene);
  // The preview opens a file input in place of the camera; this makes it fail as a phone's refusal does.
  await page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    };
  });
  await pressButton(page, text.files.camera);
  await expect(findText(page, text.files.openSettings)).toBeVisible();
  await capture('reading-camera-denied');
});

defineScene('reading draft', async (scene) => {
  const { page, text, capture } = scene;
  await scene.open('/plot', DEMO_EMAIL);
  await page.getByRole('button', { name: text.meters.types.electricity_day }).first().click();
  await waitUntilLoaded(page);
  await pressButton(page, text.meters.submit);
  await page.context().setOffline(true);
  await submitValue(scene, '1534');
  await expect(findText(page, text.common.errors.connection)).toBeVisible();
  await capture('reading-offline');
  await page.context().setOffline(false);

  await page.clock.install({ time: Date.now() + 2 * 24 * 60 * 60_000 });
  await page.goto('/plot');
  await waitUntilLoaded(page);
  await capture('plot-draft');
  await pressButton(page, new RegExp(`^${text.meters.title}:`));
  await capture('meters-draft');
  await pressButton(page, text.meters.draft.discard);
  await capture('meters-discard');
  await pressButton(page, text.meters.draft.keep);
  await pressButton(page, new RegExp(`^${text.meters.draft.resume}`));
  await capture('reading-draft');
});

defineScene('meters states', (scene) =>
  captureLoadStates(scene, 'meters', '/meters', /^\/meters$/, { items: [] }),
);
defineScene('reading states', (scene) =>
  captureLoadStates(scene, 'reading', '/meters/any/submit', /^\/meters$/, { items: [] }),
);
defineScene('meter history states', async (scene) => {
  const demoScene: Scene = { ...scene, open: (url) => scene.open(url, DEMO_EMAIL) };
  const url = `/meters/${(await fetchDemoMeter()).id}`;
  await captureLoadStates(demoScene, 'meter-history', url, /^\/readings$/, { items: [] });
});
