import { mockJson, mockNetworkError } from '@test/mock-server';
import { fillField, pressButton, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

it('requests a link for the address typed on Sign in', async () => {
  const requests = mockJson('post', '/auth/reset', {}, 202);
  await renderApp();
  await fillField('E-mail', ' Anna+plot@Example.com ');
  await pressButton('Forgot password?');

  await pressButton('Send the link');

  expect(await screen.findByText(/^If anna\+plot@example.com has an account/)).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ email: 'anna+plot@example.com' });
});

it('keeps the form after a lost connection', async () => {
  mockNetworkError('post', '/auth/reset');
  await renderApp('/forgot-password?email=anna@example.com');

  await pressButton('Send the link');

  expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('anna@example.com');
});
