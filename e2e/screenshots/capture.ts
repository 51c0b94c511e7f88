import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Session } from '@kalitka/api-types';
import { expect, type Page, test } from '@playwright/test';

import { translations } from '../../apps/mobile/src/shared/i18n/translations';
import { DEMO_PASSWORD, demoEmails } from '../dev/demo-logins';
import { apiUrl, BUNDLED_API_HOST } from '../support/environment';
import { findLayoutFaults } from './layout-faults';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_PAGE_HEIGHT = 2400;

const layouts = [
  { name: 'regular', viewport: { width: 390, height: 844 }, fontSize: '16px', alertBlock: 'end' },
  { name: 'large', viewport: { width: 360, height: 640 }, fontSize: '32px', alertBlock: 'center' },
] as const;
const sessions = new Map<string, Promise<Session>>();

export type Scene = {
  page: Page;
  language: 'en' | 'ru';
  /** The app's strings in the scene's language. */
  text: typeof translations.en;
  /** Opens `url` as a demo member: by default the one whose records are in the scene's language. */
  open: (url: string, email?: string | null) => Promise<void>;
  /** Saves the current screen in both themes and both layouts, and checks its layout and accessibility. */
  capture: (name: string) => Promise<void>;
};

/** Declares a test for each language. */
export function defineScene(title: string, play: (scene: Scene) => Promise<void>) {
  for (const language of ['en', 'ru'] as const) {
    test.describe(language, () => {
      test.use({ locale: language });
      test(title, async ({ page }) => {
        test.slow();
        await play({
          page,
          language,
          text: translations[language] as typeof translations.en,
          open: (url, email = demoEmails[language]) => openAs(page, url, email),
          capture: (name) => captureVariants(page, name, language),
        });
      });
    });
  }
}

/** Makes matching API requests hang, fail, or answer with a body. */
export async function interceptApi(
  page: Page,
  pathPattern: RegExp,
  outcome: 'hang' | 'abort' | { status?: number; json: object },
) {
  await page.route(
    (url) => url.hostname === BUNDLED_API_HOST && pathPattern.test(url.pathname),
    async (route) => {
      if (outcome === 'abort') await route.abort();
      else if (outcome !== 'hang')
        await route.fulfill({ ...outcome, headers: { 'Access-Control-Allow-Origin': '*' } });
    },
  );
}

/** Captures the loading, failed, no-connection and, if given, empty state of the screen at `url`. */
export async function captureLoadStates(
  { page, open, capture, text }: Scene,
  name: string,
  url: string,
  pathPattern: RegExp,
  emptyBody?: object,
) {
  const retryButton = page.getByRole('button', { name: text.common.retry }).first();
  await interceptApi(page, pathPattern, 'hang');
  await open(url);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture(`${name}-loading`);
  for (const [state, outcome] of [
    ['failed', { status: 503, json: {} }],
    ['no-connection', 'abort'],
  ] as const) {
    await interceptApi(page, pathPattern, outcome);
    await page.reload();
    await expect(retryButton).toBeVisible();
    await capture(`${name}-${state}`);
  }
  if (!emptyBody) return;
  await interceptApi(page, pathPattern, { json: emptyBody });
  await page.reload();
  await waitUntilLoaded(page);
  await capture(`${name}-empty`);
}

export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Signs in once for each worker, to stay within the sign-in rate limit. */
export function getDemoSession(email: string) {
  if (!sessions.has(email)) {
    const response = fetch(`${apiUrl}/auth/signin`, {
      method: 'POST',
      body: JSON.stringify({ email, password: DEMO_PASSWORD }),
    });
    sessions.set(
      email,
      response.then((answer) => answer.json() as Promise<Session>),
    );
  }
  return sessions.get(email)!;
}

async function openAs(page: Page, url: string, email: string | null) {
  if (email) {
    const session = JSON.stringify({ ...(await getDemoSession(email)), email });
    await page.addInitScript((value) => localStorage.setItem('session', value), session);
  }
  await page.goto(url);
}

async function captureVariants(page: Page, name: string, language: string) {
  // The regular light variant comes last, so that the scene continues in it.
  for (const layout of layouts.toReversed()) {
    await page.evaluate(
      (fontSize) => (document.documentElement.style.fontSize = fontSize),
      layout.fontSize,
    );
    await page.setViewportSize(layout.viewport);
    // react-native-web misses a theme change that arrives in the same frame as a resize.
    await waitForPaint(page);
    expect
      .soft(await page.evaluate(findLayoutFaults), `${layout.name} layout of ${name}`)
      .toEqual([]);
    // A member has scrolled to the control whose result this is.
    for (const alert of await page.getByRole('alert').all()) {
      await alert.evaluate(
        (element, block) => element.scrollIntoView({ block }),
        layout.alertBlock,
      );
    }
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${language}-${colorScheme}-${layout.name}`);
    }
    const hiddenHeight = await page.evaluate(getHiddenHeight);
    if (hiddenHeight > 0) {
      await page.setViewportSize({
        ...layout.viewport,
        height: Math.min(layout.viewport.height + hiddenHeight, MAX_PAGE_HEIGHT),
      });
      await saveScreenshot(page, `${name}.${language}-light-${layout.name}-scrolled`);
      await page.setViewportSize(layout.viewport);
    }
  }
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      `axe scan of ${name}`,
    )
    .toEqual([]);
}

async function waitForPaint(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForPaint(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    animations: 'disabled',
  });
}

function getHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}
