import type { Application, AssociationSummary } from '@kalitka/api-types';

import { demoEmails } from '../dev/demo-logins';
import { expect, fillField, findText, pressButton } from '../support/test';
import {
  captureLoadStates,
  defineScene,
  interceptApi,
  type Scene,
  waitUntilLoaded,
} from './capture';

const APPLICANT_EMAIL = demoEmails.applicant;
const APPLICATIONS_PATH = /^\/applications$/;

const samples = {
  en: {
    searchText: 'Birch',
    association: { id: 'birch', name: 'Birch Grove', region: 'Moscow Region' },
    fullName: 'Pavel Orlov',
    reason:
      'Plot 32 is registered to another owner. Please check the number, or bring the deed to the office.',
  },
  ru: {
    searchText: 'снт',
    association: { id: 'rodnik', name: 'СНТ «Родник»', region: 'Свердловская область' },
    fullName: 'Орлов Павел Сергеевич',
    reason:
      'Участок 32 записан на другого собственника. Проверьте номер или принесите выписку из ЕГРН.',
  },
};

function buildApplication({ language }: Scene, overrides: Partial<Application>): Application {
  const { association, fullName, reason } = samples[language];
  const createdAt = new Date(Date.now() - 3_600_000).toISOString();
  return {
    id: `application-${overrides.status}`,
    kind: 'join',
    association,
    fullName,
    plotNumbers: '31, 32',
    phone: '+79001234567',
    status: 'pending',
    createdAt,
    ...(overrides.status !== 'pending' && { decidedAt: new Date().toISOString() }),
    ...(overrides.status === 'rejected' && { reason }),
    ...overrides,
  };
}

async function openAsApplicant({ page, open }: Scene, ...items: Application[]) {
  await interceptApi(page, APPLICATIONS_PATH, { json: { items } });
  await open('/join', APPLICANT_EMAIL);
  await waitUntilLoaded(page);
}

defineScene('find association', async (scene) => {
  const { page, text, language, capture } = scene;
  const { search } = text.applications;
  await openAsApplicant(scene);
  await capture('find-association');
  await fillField(page, search.label, 'zzz');
  await expect(findText(page, search.emptyTitle)).toBeVisible();
  await capture('find-association-empty');
  await fillField(page, search.label, samples[language].searchText);
  await expect(page.getByRole('button', { name: /\d{10}/ }).first()).toBeVisible();
  await capture('find-association-results');
  await interceptApi(page, /^\/associations$/, 'abort');
  await fillField(page, search.label, 'Moscow');
  await expect(findText(page, text.common.errors.connection)).toBeVisible();
  await capture('find-association-no-connection');
});

defineScene('application form', async (scene) => {
  const { page, text, language, capture } = scene;
  const { search, form } = text.applications;
  await openAsApplicant(scene);
  await fillField(page, search.label, samples[language].searchText);
  await page
    .getByRole('button', { name: /\d{10}/ })
    .first()
    .click();
  await expect(findText(page, form.submit)).toBeVisible();
  await capture('application');
  await fillField(page, form.fullName, samples[language].fullName);
  await pressButton(page, form.submit);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture('application-refused');
  await pressButton(page, text.common.back);
  await expect(findText(page, text.common.discard.title)).toBeVisible();
  await capture('application-discard');
});

defineScene('application pending', async (scene) => {
  await openAsApplicant(scene, buildApplication(scene, { status: 'pending' }));
  await scene.capture('application-pending');
  await scene.page.context().setOffline(true);
  await scene.capture('application-offline');
});

defineScene('application withdrawal', async (scene) => {
  const { page, text, capture } = scene;
  const { withdraw } = text.applications;
  await openAsApplicant(scene, buildApplication(scene, { status: 'pending' }));
  await pressButton(page, withdraw.action);
  await expect(findText(page, withdraw.title)).toBeVisible();
  await capture('application-withdraw');
  await interceptApi(page, /^\/applications\/.+/, 'abort');
  await pressButton(page, withdraw.confirm);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('application-withdraw-failed');
});

defineScene('application rejected', async (scene) => {
  await openAsApplicant(scene, buildApplication(scene, { status: 'rejected' }));
  await scene.capture('application-rejected');
});

defineScene('application approved', async (scene) => {
  // A decision that is newer than the account keeps this brief state on screen.
  const decidedAt = new Date(Date.now() + 600_000).toISOString();
  await openAsApplicant(scene, buildApplication(scene, { status: 'approved', decidedAt }));
  await expect(findText(scene.page, scene.text.applications.statuses.approved)).toBeVisible();
  await scene.capture('application-approved');
});

defineScene('application states', (scene) =>
  captureLoadStates(
    { ...scene, open: (url) => scene.open(url, APPLICANT_EMAIL) },
    'application',
    '/join',
    APPLICATIONS_PATH,
  ),
);

defineScene('extra plot', async (scene) => {
  const { page, text, open, capture } = scene;
  const { extraPlot, form, statuses } = text.applications;
  const accountResponse = page.waitForResponse(/\/me$/);
  await open('/profile');
  const { association } = (await (await accountResponse).json()) as {
    association: AssociationSummary;
  };
  const items = (['pending', 'rejected', 'approved'] as const).map((status, index) =>
    buildApplication(scene, {
      kind: 'extra_plot',
      association,
      status,
      plotNumbers: `${31 + index}`,
    }),
  );
  await interceptApi(page, APPLICATIONS_PATH, { json: { items } });
  await open('/plot');
  await waitUntilLoaded(page);
  await expect(findText(page, statuses.pending)).toBeVisible();
  await capture('extra-plot-applications');
  await pressButton(page, text.applications.withdraw.action);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('extra-plot-withdraw');
  await pressButton(page, text.applications.withdraw.cancel);
  await pressButton(page, extraPlot.title);
  await capture('extra-plot');
  await fillField(page, extraPlot.plotNumber, '47a');
  await page.context().setOffline(true);
  await pressButton(page, form.submit);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('extra-plot-offline');
});
