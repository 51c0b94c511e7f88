import { buildApplication } from '@test/application-fixtures';
import { mockJson, mockRoute } from '@test/mock-server';
import { fillField, pressButton, renderSignedInApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

const pending = buildApplication({ kind: 'extra_plot', plotNumbers: '47a' });

it('returns to My plot with the pending application', async () => {
  const requests = mockJson('post', '/applications', pending, 201);
  await renderSignedInApp('/plot');
  await pressButton('Another plot of mine');
  await fillField('Plot number', '47a');
  mockJson('get', '/applications', { items: [pending] });

  await pressButton('Submit application');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Plot number')).not.toBeOnTheScreen();
  expect(requests[0].body).toMatchObject({ kind: 'extra_plot', plotNumbers: '47a' });
});

it('refuses a blank plot number', async () => {
  await renderSignedInApp('/extra-plot');
  await fillField('Plot number', '  ');

  await pressButton('Submit application');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field');
});

it('prefills the form from a rejected application', async () => {
  const decidedAt = new Date().toISOString();
  mockJson('get', '/applications', {
    items: [{ ...pending, status: 'rejected', reason: 'Bring the deed', decidedAt }],
  });
  await renderSignedInApp('/plot');

  await pressButton('Apply again');

  expect(await screen.findByLabelText('Plot number')).toHaveDisplayValue('47a');
});

it('withdraws a pending application and stays on My plot', async () => {
  mockJson('get', '/applications', { items: [pending] });
  const requests = mockRoute(
    'delete',
    `/applications/${pending.id}`,
    () => new HttpResponse(null, { status: 204 }),
  );
  await renderSignedInApp('/plot');
  await pressButton('Withdraw the application');
  mockJson('get', '/applications', { items: [] });

  await pressButton('Withdraw');

  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Another plot of mine' })).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});
