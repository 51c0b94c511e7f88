import { demoEmails } from '../dev/demo-logins';
import { expect, fillField, findText, openTab, pressButton } from '../support/test';
import { captureLoadStates, defineScene, type Scene, waitUntilLoaded } from './capture';

async function captureMoneyScreens({ page, text, capture }: Scene, suffix: string) {
  const captureLoaded = async (name: string) => {
    await waitUntilLoaded(page);
    await capture(name + suffix);
  };
  await captureLoaded('home');
  await pressButton(page, text.billing.payments.title);
  await captureLoaded('payments');
  await pressButton(page, text.common.back);
  await pressButton(page, text.billing.pay);
  await captureLoaded('pay');
  await pressButton(page, text.common.back);
  await openTab(page, text.common.tabs.plot);
  await captureLoaded('plot');
  await pressButton(page, new RegExp(`^${text.billing.accruals.title}:`));
  await captureLoaded('accruals');
  await pressButton(page, text.common.back);
  const overdueRow = page.getByRole('button', { name: text.billing.accruals.overdue }).first();
  if (!(await overdueRow.isVisible()))
    await page
      .getByRole('tab', { name: /\d/ })
      .filter({ hasNotText: text.common.tabs.messages })
      .nth(1)
      .click();
  await overdueRow.click();
  await captureLoaded('accrual');
}

defineScene('money', async (scene) => {
  await scene.open('/');
  await captureMoneyScreens(scene, '');
});

defineScene('money with awkward data', async (scene) => {
  await scene.open('/', demoEmails.awkward);
  await captureMoneyScreens(scene, '-awkward');
});

defineScene('pay states', async ({ page, text, open, capture }) => {
  await open('/pay');
  await pressButton(page, text.pay.copy);
  await expect(findText(page, text.pay.copiedAll)).toBeVisible();
  await capture('pay-copied');
  await pressButton(page, text.common.close);
  await fillField(page, text.pay.amount, '12,345');
  await capture('pay-refused');
});

defineScene('pay without bank details', async ({ page, text, open, capture }) => {
  await open('/pay', demoEmails.withoutRecords);
  await expect(findText(page, text.pay.missingDetails)).toBeVisible();
  await capture('pay-missing-details');
});

defineScene('plot offline', async ({ page, open, capture }) => {
  await open('/plot');
  await waitUntilLoaded(page);
  await page.context().setOffline(true);
  await capture('plot-offline');
});

defineScene('home states', (scene) =>
  captureLoadStates(scene, 'home', '/', /^\/plots/, { items: [] }),
);
defineScene('plot states', (scene) =>
  captureLoadStates(scene, 'plot', '/plot', /^\/plots/, { items: [] }),
);
defineScene('pay loading', (scene) => captureLoadStates(scene, 'pay', '/pay', /^\/plots/));
defineScene('accrual states', (scene) =>
  captureLoadStates(scene, 'accrual', '/accruals/any', /breakdown$/),
);
defineScene('accruals states', (scene) =>
  captureLoadStates(scene, 'accruals', '/accruals?plotId=any', /^\/accruals$/, { items: [] }),
);
defineScene('payments states', (scene) =>
  captureLoadStates(scene, 'payments', '/payments', /^\/payments/, { items: [], yearTotals: [] }),
);
