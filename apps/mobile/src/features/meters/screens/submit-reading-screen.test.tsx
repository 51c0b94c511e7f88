import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildReading, getPastDate, mockMeter } from '@test/meter-fixtures';
import { mockJson, mockNetworkError, mockRoute } from '@test/mock-server';
import { MockSocket } from '@test/mock-socket';
import { mockCameraPermission, mockPhoto, pickedPhoto } from '@test/native-files';
import {
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  setOnline,
  testSession,
  waitForSavedCache,
} from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { HttpResponse } from 'msw';
import { Linking } from 'react-native';

import { getAccountKey, startSession } from '@/shared/session/session';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

const FORM_URL = '/meters/meter-1/submit';
const draftsKey = getAccountKey(testSession, 'reading-drafts');

function buildSentReading(id: string, value: string) {
  return buildReading({ id, value, status: 'sent', date: getPastDate(0) });
}

function mockSubmission() {
  mockJson('get', '/uploads/:id/url', { url: 'http://files.test/photo.jpg' });
  return mockRoute('post', '/readings', ({ body }) => {
    const reading = { ...buildSentReading(body.id, body.value), photoId: body.photoId };
    mockMeter({ latestReading: reading }, [reading]);
    return HttpResponse.json(reading, { status: 201 });
  });
}

async function enterValue(text: string) {
  await renderSignedInApp(FORM_URL);
  await fillField('New reading', text);
}

async function submitValue(text: string) {
  await enterValue(text);
  await pressButton('Submit reading');
}

async function enterValueWithPhoto() {
  mockPhoto();
  await enterValue('1534');
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function restartApp(url: string) {
  await screen.unmountAsync();
  await renderApp(url);
}

const findSentNotice = () => screen.findByText(/^Reading sent/);

beforeEach(() => mockMeter());

describe('the value', () => {
  it('shows the consumption while the member types', async () => {
    await enterValue('1534,5');

    expect(screen.getByText('14.5 kWh')).toBeOnTheScreen();
  });

  it('is sent normalized, and appears in the history', async () => {
    const requests = mockSubmission();
    await submitValue(' 01534,500 ');

    await findSentNotice();
    expect(requests.map(({ body }) => body.value)).toEqual(['1534.5']);
    expect(await screen.findByText('1,534.5 kWh')).toBeOnTheScreen();
  });

  it('leads from a low reading to a prefilled question', async () => {
    await submitValue('12');
    expect(await screen.findByText('Reading is lower than the previous one')).toBeOnTheScreen();

    await pressButton('Meter replaced?');

    expect(await screen.findByDisplayValue('Plot 12: meter replaced')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/04418273.+shows 12.kWh/)).toBeOnTheScreen();
  });

  it('refreshes the previous reading when the server finds the value too low', async () => {
    const message = 'Reading is lower than the previous one';
    mockRoute('post', '/readings', () => {
      mockMeter({ lastAcceptedReading: buildReading({ value: '1600' }) });
      return HttpResponse.json(
        { code: 'reading_too_low', message, fields: { value: message } },
        { status: 422 },
      );
    });
    await submitValue('1534');

    expect(await screen.findByRole('button', { name: 'Meter replaced?' })).toBeOnTheScreen();
    expect(screen.getByText('1,600 kWh')).toBeOnTheScreen();
  });

  it('is sent only after a confirmation when it is implausible', async () => {
    const requests = mockSubmission();
    await submitValue('15340');
    expect(await screen.findByText('Check the reading')).toBeOnTheScreen();
    expect(screen.getAllByText('13,820 kWh')).toHaveLength(2);
    expect(requests).toHaveLength(0);

    await pressButton('It is correct, send');

    await findSentNotice();
  });

  it("asks before replacing today's reading", async () => {
    mockMeter({ latestReading: buildSentReading('earlier', '1530') });
    await submitValue('1534');

    expect(await screen.findByText(/^1,530 kWh was already sent today/)).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  it('leaves the text path working, with a link to settings, when the camera is refused', async () => {
    mockCameraPermission(false);
    mockSubmission();
    await enterValue('1534');

    await pressButton('Camera');
    await pressButton('Allow access in settings');
    await pressButton('Submit reading');

    expect(Linking.openSettings).toHaveBeenCalled();
    await findSentNotice();
  });

  it('can be left out after its upload has failed', async () => {
    mockNetworkError('post', '/uploads');
    const requests = mockSubmission();
    await enterValueWithPhoto();

    await pressButton('Submit reading');
    await pressButton('Send without the photo');

    await findSentNotice();
    expect(requests[0]?.body).not.toHaveProperty('photoId');
  });

  it('is deleted from the draft directory once it is sent', async () => {
    mockJson('post', '/uploads', { id: 'upload-1' });
    mockSubmission();
    await enterValueWithPhoto();
    expect(new Directory(Paths.document, 'drafts').list()).toHaveLength(1);

    await pressButton('Submit reading');

    await findSentNotice();
    await waitFor(() => expect(new Directory(Paths.document, 'drafts').list()).toEqual([]));
  });

  it('returns to its draft after Android has destroyed the activity', async () => {
    mockPhoto();
    jest.mocked(ImagePicker.launchCameraAsync).mockReturnValue(new Promise(() => undefined));
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pickedPhoto);
    await enterValue('1534');
    await pressButton('Camera');
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

    await restartApp('/');

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
    expect(screen.getByLabelText('New reading')).toHaveDisplayValue('1534');
  });
});

describe('the draft', () => {
  it('waits on Meters after a restart, and is not sent by itself', async () => {
    const requests = mockSubmission();
    await enterValueWithPhoto();
    setOnline(false);
    await pressButton('Submit reading');
    await screen.findByText('No connection');
    setOnline(true);

    await restartApp('/meters');

    expect(await screen.findByText('Waiting to be sent: 1,534 kWh, photo')).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it('repeats the same request after a restart, without a second upload', async () => {
    const uploads = mockJson('post', '/uploads', { id: 'upload-1' });
    const lostRequests = mockNetworkError('post', '/readings');
    await enterValueWithPhoto();
    await pressButton('Submit reading');
    await screen.findByText('No connection');
    const requests = mockSubmission();

    await restartApp(FORM_URL);
    await pressButton('Submit reading');

    await findSentNotice();
    expect(requests[0]?.body).toEqual(lostRequests[0]?.body);
    expect(uploads).toHaveLength(1);
  });

  it('takes a new id when the value changes after a failure', async () => {
    const lostRequests = mockNetworkError('post', '/readings');
    await submitValue('1534');
    await screen.findByText('No connection');
    const requests = mockSubmission();

    await fillField('New reading', '1535');
    await pressButton('Submit reading');

    await findSentNotice();
    expect(requests[0]?.body.id).not.toBe(lostRequests[0]?.body.id);
  });

  it('is completed when a request with a lost response proves to have arrived', async () => {
    const lostRequests = mockNetworkError('post', '/readings');
    await submitValue('1534');
    await screen.findByText('No connection');

    mockMeter({ latestReading: buildSentReading(lostRequests[0]?.body.id, '1534') });
    MockSocket.getLatest()?.emit({ type: 'resource.changed', resource: 'meters' });

    await findSentNotice();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(draftsKey)).not.toContain('meter-1'),
    );
  });

  it('keeps a correction that was typed while an earlier request was in flight', async () => {
    let sendResponse: (() => void) | undefined;
    mockRoute('post', '/readings', async ({ body }) => {
      await new Promise<void>((resolve) => (sendResponse = resolve));
      const reading = buildSentReading(body.id, body.value);
      mockMeter({ latestReading: reading }, [reading]);
      return HttpResponse.json(reading, { status: 201 });
    });
    await submitValue('1534');
    await waitFor(() => expect(sendResponse).toBeDefined());
    await restartApp(FORM_URL);
    await fillField('New reading', '1543');

    sendResponse!();
    await waitForSavedCache('"status":"sent"');

    expect(await AsyncStorage.getItem(draftsKey)).toContain('1543');
  });

  it('can be discarded on Meters', async () => {
    await enterValue('1534');
    await restartApp('/meters');

    await pressButton('Discard');
    await pressButton('Discard reading');

    expect(screen.queryByText(/^Waiting to be sent/)).toBeNull();
    expect(await AsyncStorage.getItem(draftsKey)).not.toContain('1534');
  });

  it('is read in format version 1, and says when it was taken', async () => {
    await startSession(testSession);
    const drafts = { 'meter-1': { text: '1534', takenAt: '2020-07-05T12:00:00Z' } };
    await AsyncStorage.setItem(draftsKey, JSON.stringify({ version: 1, drafts }));

    await renderApp(FORM_URL);

    expect(await screen.findByText(/^Taken \d Jul 2020/)).toBeOnTheScreen();
  });

  it('says so when it cannot be saved', async () => {
    await enterValue('153');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    await fillField('New reading', '1534');

    expect(await screen.findByText(/^Could not save this on the phone/)).toBeOnTheScreen();
  });
});
