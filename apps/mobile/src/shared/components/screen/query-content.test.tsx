import { mockJson, mockRoute } from '@test/mock-server';
import { pressButton, renderSignedInApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

const createPendingResponse = () => new Promise<Response>(() => {});

it('keeps the failure on screen during the next attempt', async () => {
  mockJson('get', '/votes', {}, 503);
  await renderSignedInApp('/votes');
  await screen.findByText('Could not load');
  mockRoute('get', '/votes', createPendingResponse);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Try again', busy: true })).toBeOnTheScreen();
  expect(screen.getByText('Could not load')).toBeOnTheScreen();
});

it("does not show one list's failure for another list", async () => {
  mockRoute('get', '/votes', ({ url }) =>
    url.searchParams.get('status') === 'open'
      ? HttpResponse.json({}, { status: 503 })
      : createPendingResponse(),
  );
  await renderSignedInApp('/votes');
  await screen.findByText('Could not load');

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Completed' })));

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});
