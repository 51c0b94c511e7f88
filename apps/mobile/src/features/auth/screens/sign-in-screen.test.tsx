import { mockJson, mockNetworkError } from '@test/mock-server';
import { fillField, pressButton, renderApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const session = { token: 'new-token', registerMatch: true };

async function fillCredentials(email = 'anna@example.com', password = 'correct horse') {
  await fillField('E-mail', email);
  await fillField('Password', password);
}

it('opens Home after signing in', async () => {
  const requests = mockJson('post', '/auth/signin', session);
  await renderApp();
  await fillCredentials(' Anna@Example.COM ');

  await pressButton('Sign in');

  expect(await screen.findByText('Total debt · 1 plot')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ email: 'anna@example.com', password: 'correct horse' });
});

it("shows the server's refusal", async () => {
  mockJson(
    'post',
    '/auth/signin',
    { code: 'invalid_credentials', message: 'Wrong e-mail or password' },
    401,
  );
  await renderApp();
  await fillCredentials();

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong e-mail or password');
});

it('keeps the form values after a lost connection', async () => {
  mockNetworkError('post', '/auth/signin');
  await renderApp();
  await fillCredentials();

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

it('sends one request for a double tap', async () => {
  const requests = mockJson('post', '/auth/signin', session);
  await renderApp();
  await fillCredentials();

  const button = screen.getByRole('button', { name: 'Sign in' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Total debt · 1 plot');
  expect(requests).toHaveLength(1);
});

it('refuses a short password at sign-up', async () => {
  await renderApp('/sign-up');
  await fillCredentials('anna@example.com', 'short');

  await pressButton('Sign up');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters');
});
