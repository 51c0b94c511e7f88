import type { Page } from '@playwright/test';

import { demoEmails } from '../dev/demo-logins';
import { expect, findText, openTab, pressButton } from '../support/test';
import {
  captureLoadStates,
  defineScene,
  interceptApi,
  type Scene,
  waitUntilLoaded,
} from './capture';

const MS_PER_DAY = 86_400_000;

const getTimeInDays = (dayCount: number) =>
  new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();

async function answerQuestions(page: Page, firstIndex: number, endIndex?: number) {
  const groups = await page.getByRole('radiogroup').all();
  for (const [index, group] of [...groups.entries()].slice(firstIndex, endIndex)) {
    const options = group.getByRole('radio');
    await options.nth((index * 2) % 3).click();
  }
}

async function captureVoteScreens({ page, text, capture }: Scene, suffix: string) {
  await waitUntilLoaded(page);
  await capture(`votes${suffix}`);
  await openTab(page, text.votes.tabs.closed);
  await waitUntilLoaded(page);
  await capture(`votes-completed${suffix}`);
  await page.getByRole('button', { name: text.votes.results.quorumMet }).first().click();
  await capture(`vote-results${suffix}`);
  await pressButton(page, text.common.back);
  await openTab(page, text.votes.tabs.open);
  await page.getByRole('button', { name: text.votes.notVoted }).first().click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await answerQuestions(page, 0, 2);
  await capture(`vote${suffix}`);
  await answerQuestions(page, 2);
  await pressButton(page, text.votes.ballot.submit);
  await capture(`vote-review${suffix}`);
}

defineScene('votes', async (scene) => {
  const { page, text, capture } = scene;
  await interceptApi(page, /^\/ballots/, 'abort');
  await scene.open('/votes');
  await captureVoteScreens(scene, '');
  await page.getByRole('dialog').getByRole('button', { name: text.votes.ballot.submit }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('vote-refused');
});

defineScene('votes with awkward data', async (scene) => {
  await scene.open('/votes', demoEmails.awkward);
  await captureVoteScreens(scene, '-awkward');
});

defineScene('vote that takes no ballot', async ({ page, language, open, capture }) => {
  const title = language === 'ru' ? 'Вывоз мусора' : 'Waste contractor';
  const question = { id: 'question', text: language === 'ru' ? 'Сменить подрядчика' : 'Change it' };
  const vote = {
    id: 'any',
    title,
    status: 'open',
    opensAt: getTimeInDays(-3),
    closesAt: getTimeInDays(5),
    quorumPct: 50,
    eligibleCount: 210,
    questions: [question],
  };
  const answers = [{ questionId: question.id, choice: 'abstain' }];
  const counts = { forCount: 52, againstCount: 0, abstainCount: 6 };
  const variants = {
    voted: { ownBallot: { answers, castAt: getTimeInDays(-1) } },
    upcoming: { opensAt: getTimeInDays(2) },
    ended: { closesAt: getTimeInDays(0) },
    'no-quorum': {
      status: 'closed',
      closesAt: getTimeInDays(-1),
      ballotCount: 58,
      quorumMet: false,
      questions: [{ ...question, ...counts }],
    },
  };
  const captureVote = async (name: string, overrides: object) => {
    await interceptApi(page, /^\/votes\/any/, { json: { ...vote, ...overrides } });
    // Each variant starts without the cache of the one before.
    await page.addInitScript(() => localStorage.clear());
    await open('/votes/any');
    await expect(findText(page, title)).toBeVisible();
    await capture(`vote-${name}`);
  };
  for (const [name, overrides] of Object.entries(variants)) await captureVote(name, overrides);

  const account = { email: demoEmails.en, status: 'member', locale: language };
  await interceptApi(page, /^\/me$/, {
    json: { ...account, emailConfirmed: true, canVote: false },
  });
  await captureVote('no-voting-right', {});
  await interceptApi(page, /^\/me$/, {
    json: { ...account, emailConfirmed: false, canVote: true },
  });
  await captureVote('unconfirmed', {});
});

defineScene('votes offline', async ({ page, open, capture }) => {
  await open('/votes');
  await waitUntilLoaded(page);
  await page.context().setOffline(true);
  await capture('votes-offline');
});

defineScene('votes states', (scene) =>
  captureLoadStates(scene, 'votes', '/votes', /^\/votes/, { items: [] }),
);
defineScene('vote states', (scene) => captureLoadStates(scene, 'vote', '/votes/any', /^\/votes\//));
