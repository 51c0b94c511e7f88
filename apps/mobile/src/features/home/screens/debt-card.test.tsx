import { buildPlot } from '@test/fixtures';
import { mockJson } from '@test/mock-server';
import { pressButton, renderSignedInApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

it("does not let one plot's overpayment hide another's debt", async () => {
  mockJson('get', '/plots', { items: [buildPlot({ id: 'plot-2', debtKop: -50000 }), buildPlot()] });
  await renderSignedInApp();

  expect(await screen.findByText('2,450.00 ₽')).toBeOnTheScreen();
});

it('shows the overdue part', async () => {
  mockJson('get', '/plots', { items: [buildPlot({ overdueKop: 159150 })] });
  await renderSignedInApp();

  expect(await screen.findByText('1,591.50 ₽ is overdue')).toBeOnTheScreen();
});

it('explains having no plots instead of showing no debt', async () => {
  mockJson('get', '/plots', { items: [] });
  await renderSignedInApp();

  expect(await screen.findByText('No plots in your account yet')).toBeOnTheScreen();
  expect(screen.queryByText('No debt')).toBeNull();
});

it('explains a failed first load instead of showing no debt', async () => {
  mockJson('get', '/plots', { code: 'unavailable', message: '' }, 503);
  await renderSignedInApp();

  expect(await screen.findByText('The server is unavailable. Try again later')).toBeOnTheScreen();
  expect(screen.queryByText('No debt')).toBeNull();
});

it('loads the debt on "Try again"', async () => {
  mockJson('get', '/plots', {}, 500);
  await renderSignedInApp();
  await screen.findByText('Could not load');
  mockJson('get', '/plots', { items: [buildPlot()] });

  await pressButton('Try again');

  expect(await screen.findByText('2,450.00 ₽')).toBeOnTheScreen();
});
