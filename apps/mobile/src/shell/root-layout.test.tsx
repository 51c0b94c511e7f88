import { buildAccount, buildPlot } from '@test/fixtures';
import { mockJson } from '@test/mock-server';
import { pressButton, renderApp, renderSignedInApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const HOME_TEXT = 'Total debt · 1 plot';

it("sends a guest's deep link to Sign in", async () => {
  await renderApp('/pay');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it("sends an applicant's deep link to Find association", async () => {
  mockJson('get', '/me', buildAccount({ status: 'applicant', association: undefined }));
  await renderSignedInApp('/pay', { registerMatch: false });

  expect(await screen.findByText('Find association')).toBeOnTheScreen();
});

it('goes back from a deep link to Home', async () => {
  await renderSignedInApp('/payments');

  await pressButton('Back');

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

it('opens one screen for a double tap', async () => {
  await renderSignedInApp();
  const button = await screen.findByRole('button', { name: 'Payments' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await pressButton('Back');

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

it('leads from an unknown link to Home', async () => {
  await renderSignedInApp('/no-such-screen');

  await pressButton('Go to the start');

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

it('leads a guest from an unknown link to Sign in', async () => {
  await renderApp('/no-such-screen');

  await pressButton('Go to the start');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('recovers from a crash that saved data causes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  mockJson('get', '/plots', { items: [buildPlot({ documents: null })] });
  await renderSignedInApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'My plot' }));
  await screen.findByText('Something went wrong');
  mockJson('get', '/plots', { items: [buildPlot()] });

  await pressButton('Try again');

  expect(await screen.findAllByText('2,450.00 ₽')).not.toHaveLength(0);
});
