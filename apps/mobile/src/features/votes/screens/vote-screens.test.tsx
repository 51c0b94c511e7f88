import type { Ballot, Vote } from '@kalitka/api-types';
import { buildVote, getTimeInDays } from '@test/community-fixtures';
import { buildAccount } from '@test/fixtures';
import { mockJson, mockNetworkError, mockRoute } from '@test/mock-server';
import { MockSocket } from '@test/mock-socket';
import { pressButton, renderSignedInApp, setOnline } from '@test/render-app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

const ballot: Ballot = {
  id: 'ballot-1',
  voteId: 'vote-1',
  castAt: '2020-05-01T09:00:00',
  answers: [
    { questionId: 'question-1', choice: 'for' },
    { questionId: 'question-2', choice: 'against' },
  ],
};

const closedVote = buildVote({
  status: 'closed',
  ballotCount: 143,
  quorumMet: true,
  ownBallot: ballot,
  questions: [
    { id: 'question-1', text: 'Approve', forCount: 118, againstCount: 17, abstainCount: 8 },
  ],
});

async function openVote(vote: Vote = buildVote()) {
  mockJson('get', '/votes/vote-1', vote);
  await renderSignedInApp('/votes/vote-1');
  await screen.findByText(vote.title);
}

const getOption = (question: string, name: string) =>
  within(screen.getByLabelText(question)).getByRole('radio', { name });

async function selectOption(question: string, name: string) {
  await act(async () => fireEvent.press(getOption(question, name)));
}

async function reviewBallot() {
  await selectOption('Approve the budget', 'For');
  await selectOption('Fit a barrier', 'Against');
  await pressButton('Submit ballot');
}

async function confirmBallot() {
  const sheet = within(screen.getByLabelText('Submit your ballot?'));
  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Submit ballot' })));
}

describe('list', () => {
  it('shows completed votes on their own tab', async () => {
    mockRoute('get', '/votes', ({ url }) =>
      HttpResponse.json({ items: url.searchParams.get('status') === 'closed' ? [closedVote] : [] }),
    );
    await renderSignedInApp('/votes');
    await screen.findByText('No votes');

    fireEvent.press(screen.getByRole('tab', { name: 'Completed' }));

    expect(await screen.findByText('Quorum met')).toBeOnTheScreen();
  });

  it('opens a vote offline from the list', async () => {
    mockJson('get', '/votes', { items: [buildVote()] });
    await renderSignedInApp('/votes');
    await screen.findByText('Not voted');
    setOnline(false);

    await pressButton(/^Budget/);

    expect(await screen.findByText('1. Approve the budget')).toBeOnTheScreen();
  });
});

describe('ballot', () => {
  it('needs an answer to every question', async () => {
    await openVote();

    await selectOption('Approve the budget', 'For');

    expect(screen.getByText('Not answered yet: No. 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit ballot' })).toBeDisabled();
  });

  it('is sent only after the review', async () => {
    const requests = mockJson('post', '/ballots', ballot, 201);
    await openVote();
    await reviewBallot();
    expect(requests).toEqual([]);
    mockJson('get', '/votes/vote-1', buildVote({ ownBallot: ballot }));

    await confirmBallot();

    await screen.findByText('Ballot submitted');
    expect(requests.map(({ body }) => body)).toEqual([
      { voteId: 'vote-1', answers: ballot.answers },
    ]);
  });

  it('shows as accepted from the response alone', async () => {
    mockJson('post', '/ballots', ballot, 201);
    await openVote();
    await reviewBallot();
    mockNetworkError('get', '/votes/vote-1');

    await confirmBallot();

    expect(await screen.findByText(/^Your ballot was accepted/)).toBeOnTheScreen();
  });

  it('shows own answers with the options disabled', async () => {
    await openVote(buildVote({ ownBallot: ballot }));

    expect(getOption('Fit a barrier', 'Against')).toBeChecked();
    screen.getAllByRole('radio').forEach((option) => expect(option).toBeDisabled());
  });

  it('keeps the answers when there is no connection', async () => {
    await openVote();
    await reviewBallot();
    setOnline(false);

    await confirmBallot();

    await screen.findByText('No connection');
    await pressButton('Go back');
    expect(getOption('Fit a barrier', 'Against')).toBeChecked();
  });

  it('shows the earlier ballot after an already_voted refusal', async () => {
    mockJson('post', '/ballots', { code: 'already_voted', message: 'You have already voted' }, 422);
    await openVote();
    await reviewBallot();
    mockJson('get', '/votes/vote-1', buildVote({ ownBallot: ballot }));

    await confirmBallot();

    expect(await screen.findByText('You have already voted')).toBeOnTheScreen();
    expect(await screen.findByText('Ballot submitted')).toBeOnTheScreen();
  });

  it('asks before Back discards chosen answers', async () => {
    await openVote();
    await selectOption('Approve the budget', 'For');

    await pressButton('Back');

    expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
  });
});

describe('restrictions', () => {
  it.each([
    ['no voting right', { canVote: false }, {}, /no voting right/],
    ['an unconfirmed e-mail', { emailConfirmed: false }, {}, 'Send again'],
    ['a vote that has not begun', {}, { opensAt: getTimeInDays(1) }, /has not begun/],
    ['a vote past its closing time', {}, { closesAt: getTimeInDays(-1) }, /has closed/],
  ])('explains %s and disables the options', async (_, account, vote, expectedText) => {
    mockJson('get', '/me', buildAccount(account));
    await openVote(buildVote(vote));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(getOption('Fit a barrier', 'For')).toBeDisabled();
  });
});

describe('results', () => {
  it('shows the counts and own choice', async () => {
    await openVote(closedVote);

    for (const text of ['For 118', 'Against 17', 'Abstain 8', 'You voted: For']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('rounds the ballots needed for a quorum up', async () => {
    await openVote({ ...closedVote, ballotCount: 105, quorumMet: false });

    expect(screen.getByText('No quorum')).toBeOnTheScreen();
    expect(screen.getByText('106 needed (50%)')).toBeOnTheScreen();
  });

  it('names the minutes as the official result', async () => {
    await openVote(closedVote);

    expect(screen.getByText(/minutes of the meeting are the official result/)).toBeOnTheScreen();
  });

  it('offers to ask for the minutes', async () => {
    await openVote(closedVote);

    await pressButton('Ask the board for the minutes');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue(/“Budget”/);
  });

  it('replaces the ballot when the vote closes live', async () => {
    await openVote();
    mockJson('get', '/votes/vote-1', closedVote);

    MockSocket.getLatest().emit({ type: 'vote.changed', id: 'vote-1' });

    expect(await screen.findByText('143 of 211 voted')).toBeOnTheScreen();
  });
});
