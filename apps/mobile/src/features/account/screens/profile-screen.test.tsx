import AsyncStorage from '@react-native-async-storage/async-storage';
import { association, buildAccount } from '@test/fixtures';
import { mockJson, mockNetworkError, mockRoute } from '@test/mock-server';
import {
  fillField,
  pressButton,
  renderSignedInApp,
  setOnline,
  waitForSavedCache,
} from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { Linking } from 'react-native';

async function pressControl(role: 'switch' | 'radio', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function reviewDeletion(password: string) {
  await renderSignedInApp('/delete-account');
  await fillField('Password', password);
  await pressButton('Delete my account');
}

/** Holds a route's answer until `respond` is called. */
function mockHeldRoute(method: 'patch' | 'post', path: string) {
  let respond = () => {};
  const responsePromise = new Promise<Response>((resolve) => {
    respond = () => resolve(HttpResponse.json(buildAccount()));
  });
  return { requests: mockRoute(method, path, () => responsePromise), respond };
}

it("dials the board's number", async () => {
  mockJson(
    'get',
    '/me',
    buildAccount({ association: { ...association, phone: '+7 (900) 123-45-67, ext. 2' } }),
  );
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSignedInApp('/profile');

  await pressButton(/Call the board/);

  expect(openUrl).toHaveBeenCalledWith('tel:+79001234567');
});

it('changes the language at once', async () => {
  await renderSignedInApp('/profile');
  await pressButton(/^Language/);

  await pressControl('radio', 'Русский');

  expect(await screen.findByText('Профиль')).toBeOnTheScreen();
});

describe('notifications', () => {
  it('switch before the server answers', async () => {
    const { requests, respond } = mockHeldRoute('patch', '/me');
    await renderSignedInApp('/profile');

    await pressControl('switch', /Notifications/);

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { notificationsEnabled: false } }]),
    );
    expect(screen.getByRole('switch')).not.toBeChecked();
    respond();
  });

  it('switch back with a message when the update fails', async () => {
    mockNetworkError('patch', '/me');
    await renderSignedInApp('/profile');

    await pressControl('switch', /Notifications/);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The setting was not saved. No connection',
    );
    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('sign-out', () => {
  it('revokes the session without waiting for the server', async () => {
    const { requests, respond } = mockHeldRoute('post', '/auth/signout');
    await renderSignedInApp('/profile');

    await signOut();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(requests[0]?.headers.get('Authorization')).toBe('Bearer test-token'),
    );
    respond();
  });

  it('leaves nothing on the phone when offline', async () => {
    await renderSignedInApp('/profile');
    await waitForSavedCache('Anna Sokolova');
    setOnline(false);

    await signOut();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('stays available when the account cannot load', async () => {
    mockJson('get', '/me', {}, 503);

    await renderSignedInApp('/profile');

    await screen.findByText('The server is unavailable. Try again later');
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
  });
});

describe('deletion', () => {
  it('sends nothing when the review is cancelled', async () => {
    const requests = mockJson('delete', '/me', {});
    await reviewDeletion('correct horse');

    await pressButton('Keep the account');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
    expect(requests).toHaveLength(0);
  });

  it('ends the session and says that it is done', async () => {
    const requests = mockJson('delete', '/me', {});
    await reviewDeletion('correct horse');

    await pressButton('Delete permanently');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ password: 'correct horse' });
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('keeps the session after a wrong password', async () => {
    const message = 'Wrong password';
    mockJson(
      'delete',
      '/me',
      { code: 'wrong_password', message, fields: { password: message } },
      422,
    );
    await reviewDeletion('wrong');

    await pressButton('Delete permanently');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(await AsyncStorage.getItem('session')).toContain('test-token');
  });
});
