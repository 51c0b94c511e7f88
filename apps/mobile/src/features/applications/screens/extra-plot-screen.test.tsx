import { buildApplication } from '@test/application-fixtures';
import { mockJson } from '@test/mock-server';
import { fillField, pressButton, renderSignedInApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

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
