import { association, buildAccount, buildAccrual, buildPlot } from '@test/fixtures';
import { mockJson } from '@test/mock-server';
import { fillField, pressButton, renderSignedInApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import QRCode from 'react-native-qrcode-svg';
import Svg from 'react-native-svg';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function findPayload() {
  await screen.findByRole('img', { name: /Payment QR code/ });
  return screen.UNSAFE_getByType(QRCode).props.value;
}

it('offers the debt of the first plot that has one', async () => {
  mockJson('get', '/plots', {
    items: [buildPlot({ id: 'plot-2', number: '2', debtKop: 0 }), buildPlot()],
  });
  await renderSignedInApp('/pay');

  expect(await findPayload()).toContain('|Sum=245000|Purpose=Участок 12, взносы за 10.2020|');
});

it('pays only the accrual that the member came from', async () => {
  const road = buildAccrual({ id: 'road', amountKop: 300000 });
  mockJson('get', '/plots', { items: [buildPlot({ debtKop: 1200000 })] });
  mockJson('get', '/accruals', {
    items: [buildAccrual({ item: 'Membership', amountKop: 900000 }), road],
  });
  mockJson('get', '/accruals/road/breakdown', {
    accrual: road,
    penalties: [],
    allocations: [],
    outstandingKop: 300000,
  });
  await renderSignedInApp('/accruals/road');

  await pressButton(/^Pay 3,000.00/);

  expect(await findPayload()).toContain('|Sum=300000|Purpose=Участок 12, Road repair за 10.2020|');
});

it('opens empty for a plot with an advance, and accepts an amount', async () => {
  mockJson('get', '/plots', { items: [buildPlot({ debtKop: 0, advanceKop: 55000 })] });
  mockJson('get', '/accruals', { items: [] });
  await renderSignedInApp('/pay');

  expect(await screen.findByText(/^Advance 550.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  await fillField('Amount', '1000');
  expect(await findPayload()).toContain('|Sum=100000|Purpose=Участок 12, аванс за');
});

it('groups the offered amount with a space, which no edit can turn into a decimal mark', async () => {
  await renderSignedInApp('/pay');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('2\u00A0450.00');
});

it('accepts the offered amount with digits deleted', async () => {
  await renderSignedInApp('/pay');

  await fillField('Amount', '2\u00A045.00');

  expect(await findPayload()).toContain('Sum=24500');
});

it('names the cause of a bad amount and shows no code', async () => {
  await renderSignedInApp('/pay');
  await findPayload();

  await fillField('Amount', '12,345');

  expect(screen.getByRole('alert')).toHaveTextContent(/Kopecks take two digits/);
  expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
});

it('explains missing bank details', async () => {
  mockJson('get', '/me', buildAccount({ association: { ...association, bic: undefined } }));
  await renderSignedInApp('/pay');

  expect(await screen.findByText('Payment details not set by the board')).toBeOnTheScreen();
});

it('copies all the details', async () => {
  await renderSignedInApp('/pay');

  await pressButton('Copy details');

  await screen.findByText(/All details are copied/);
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Account: 40703810600000000101\n.*Amount: 2450,00\n/s),
  );
});

it('copies one field alone', async () => {
  await renderSignedInApp('/pay');
  await pressButton('Copy details');

  await pressButton(/^BIC/);

  await screen.findByText('Copied: BIC');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('040699991');
});

it('shows an account in groups and copies it without them', async () => {
  await renderSignedInApp('/pay');
  await pressButton('Copy details');

  await pressButton(/4070 3810 6000 0000 0101/);

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('40703810600000000101');
});

it('hands a PNG to the share sheet', async () => {
  await renderSignedInApp('/pay');
  await findPayload();
  screen.UNSAFE_getByType(QRCode).findByType(Svg).instance.toDataURL = (callback) =>
    callback('iVBORw0KGgo=');

  await pressButton('Save or share the code');

  await waitFor(() =>
    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/kalitka-2450\.00\.png$/),
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
});
