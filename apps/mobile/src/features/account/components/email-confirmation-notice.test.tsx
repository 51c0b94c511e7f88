import { buildAccount } from '@test/fixtures';
import { mockJson } from '@test/mock-server';
import { pressButton, renderSignedInApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

async function resendLink() {
  mockJson('get', '/me', buildAccount({ emailConfirmed: false }));
  await renderSignedInApp();
  await pressButton('Send again');
}

it('is absent for a confirmed address', async () => {
  await renderSignedInApp('/profile');

  await screen.findByText('Anna Sokolova');

  expect(screen.queryByText(/Confirm your e-mail/)).not.toBeOnTheScreen();
});

it('says that a new link was sent', async () => {
  mockJson('post', '/auth/confirmation', {}, 202);

  await resendLink();

  expect(await screen.findByRole('alert')).toHaveTextContent(/^A new link is on its way to anna@/);
});

it("shows the server's limit and keeps the button", async () => {
  mockJson(
    'post',
    '/auth/confirmation',
    { code: 'too_many_mails_per_minute', message: 'Try again in a minute' },
    429,
  );

  await resendLink();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in a minute$/);
  expect(screen.getByRole('button', { name: 'Send again' })).toBeEnabled();
});
