import type { Application } from '@kalitka/api-types';
import { buildApplication } from '@test/application-fixtures';
import { association, buildAccount } from '@test/fixtures';
import { mockJson, mockNetworkError, mockRoute } from '@test/mock-server';
import { fillField, pressButton, renderSignedInApp, setOnline } from '@test/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { queryClient } from '@/shared/api/query-client';

import { applicationsQuery } from '../lib/queries';

const decidedAt = '2020-05-02T09:00:00Z';
const rejected = buildApplication({ status: 'rejected', reason: 'Wrong plot', decidedAt });

async function renderApplicantApp(items: Application[] = [], url = '/join') {
  mockJson(
    'get',
    '/me',
    buildAccount({ status: 'applicant', fullName: undefined, association: undefined }),
  );
  mockJson('get', '/applications', { items });
  await renderSignedInApp(url, { registerMatch: false });
}

async function fillJoinForm() {
  mockJson('get', '/associations', { items: [association] });
  await renderApplicantApp();
  await fillField('Name or region', 'Birch');
  await pressButton(/Birch Grove/);
  await fillField('Full name', ' Pavel Orlov ');
  await fillField('Plot numbers', '31, 32');
  await fillField('Phone', '8 900 123-45-67');
}

describe('search', () => {
  it('sends only trimmed text of at least 2 characters', async () => {
    const requests = mockJson('get', '/associations', { items: [association] });
    await renderApplicantApp();

    await fillField('Name or region', ' B ');
    await fillField('Name or region', ' Bi ');

    expect(await screen.findByText('Birch Grove')).toBeOnTheScreen();
    expect(requests.map(({ url }) => url.searchParams.get('q'))).toEqual(['Bi']);
  });

  it('says when nothing is found', async () => {
    mockJson('get', '/associations', { items: [] });
    await renderApplicantApp();

    await fillField('Name or region', 'zz');

    expect(await screen.findByText('No associations found')).toBeOnTheScreen();
  });

  it('does not report a lost connection as no results', async () => {
    mockNetworkError('get', '/associations');
    await renderApplicantApp();

    await fillField('Name or region', 'Birch');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('drops the results when the text is cleared', async () => {
    mockJson('get', '/associations', { items: [association] });
    await renderApplicantApp();
    await fillField('Name or region', 'Birch');
    await screen.findByText('Birch Grove');

    await pressButton('Clear the search');

    expect(screen.queryByText('Birch Grove')).not.toBeOnTheScreen();
  });

  it('is where a former member starts', async () => {
    await renderApplicantApp([buildApplication({ status: 'approved', decidedAt })]);

    expect(await screen.findByLabelText('Name or region')).toBeOnTheScreen();
  });

  it('opens for a link to the form of an unknown association', async () => {
    await renderApplicantApp([], '/apply?associationId=unknown');

    expect(await screen.findByLabelText('Name or region')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('shows the pending status from the response', async () => {
    const requests = mockJson('post', '/applications', buildApplication(), 201);
    await fillJoinForm();
    mockNetworkError('get', '/applications');

    await pressButton('Submit application');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(requests[0].body).toMatchObject({
      kind: 'join',
      associationId: association.id,
      fullName: 'Pavel Orlov',
      plotNumbers: '31, 32',
      phone: '8 900 123-45-67',
    });
  });

  it('keeps one id across a retry', async () => {
    const requests = mockNetworkError('post', '/applications');
    await fillJoinForm();
    await pressButton('Submit application');
    await screen.findByText('No connection');

    await pressButton('Submit application');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[0].body.id).toEqual(expect.any(String));
    expect(requests[1].body.id).toBe(requests[0].body.id);
  });

  it('keeps its values when offline', async () => {
    await fillJoinForm();
    setOnline(false);

    await pressButton('Submit application');

    expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('8 900 123-45-67');
  });

  it('asks before Back discards typed text', async () => {
    await fillJoinForm();

    await pressButton('Back');

    expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('prefills the form after a rejection', async () => {
    await renderApplicantApp([rejected]);

    await pressButton('Apply again');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Pavel Orlov');
    expect(screen.getByLabelText('Plot numbers')).toHaveDisplayValue('31, 32');
  });

  it('offers another association after a rejection', async () => {
    await renderApplicantApp([rejected]);

    await pressButton('Choose another association');

    expect(await screen.findByLabelText('Name or region')).toBeOnTheScreen();
  });

  it('opens Home when only the applications report the approval', async () => {
    await renderApplicantApp([buildApplication()]);
    await screen.findByText('Pending');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    mockJson('get', '/me', buildAccount());

    await act(async () => {
      queryClient.setQueryData(applicationsQuery.queryKey, [
        buildApplication({ status: 'approved', decidedAt }),
      ]);
    });

    expect(await screen.findByText('Total debt · 1 plot')).toBeOnTheScreen();
  });
});

describe('withdrawal', () => {
  const pending = buildApplication({ id: 'pending-application' });
  const path = `/applications/${pending.id}`;
  const mockDeletion = () =>
    mockRoute('delete', path, () => new HttpResponse(null, { status: 204 }));

  /** Later refetches fail, so the screen can change only through the withdrawal's response. */
  async function openReview(items = [pending]) {
    await renderApplicantApp(items);
    await pressButton('Withdraw the application');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    mockNetworkError('get', '/applications');
  }

  it('shows the search', async () => {
    const requests = mockDeletion();
    await openReview();

    await pressButton('Withdraw');

    expect(await screen.findByLabelText('Name or region')).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it('shows the search rather than an earlier rejection', async () => {
    mockDeletion();
    await openReview([pending, rejected]);

    await pressButton('Withdraw');

    expect(await screen.findByLabelText('Name or region')).toBeOnTheScreen();
  });

  it('sends nothing when the review is closed', async () => {
    const requests = mockDeletion();
    await openReview();

    await pressButton('Keep waiting');

    expect(screen.queryByText('Withdraw the application?')).not.toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it('treats 404 on a retry as success', async () => {
    mockNetworkError('delete', path);
    await openReview();
    await pressButton('Withdraw');
    await screen.findAllByText('No connection');
    mockJson('delete', path, { code: 'not_found', message: 'Not found' }, 404);

    await pressButton('Withdraw');

    expect(await screen.findByLabelText('Name or region')).toBeOnTheScreen();
  });

  it('shows the decision that came first', async () => {
    mockJson('delete', path, { code: 'application_not_pending', message: 'Decided' }, 409);
    await openReview();
    mockJson('get', '/applications', { items: [{ ...rejected, id: pending.id }] });

    await pressButton('Withdraw');

    expect(await screen.findByText('Wrong plot')).toBeOnTheScreen();
  });
});
