import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { emptyPushGateway } from '@/shared/lib/push-gateway';
import type { Services } from '@/shared/lib/services';
import { getAccountKey, type Session, startSession } from '@/shared/session/session';
import { AppProviders } from '@/shell/app-providers';
import { StackLayout } from '@/shell/stack-layout';

import { API_URL } from './mock-server';

export const testSession: Session = {
  token: 'test-token',
  email: 'anna@example.com',
  registerMatch: true,
};

/** Starts the whole app at `url` from what the phone has stored, as a cold start does. */
export async function renderApp(url = '/', overrides: Partial<Services> = {}) {
  const services = { apiUrl: API_URL, pushGateway: emptyPushGateway, ...overrides };
  // Not renderRouter: it turns on fake timers, under which msw never answers.
  await renderAsync(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('./src/app')} location={url} />
    </AppProviders>,
  );
  await waitFor(() => screen.UNSAFE_getAllByType(StackLayout));
}

export async function renderSignedInApp(
  url = '/',
  session: Partial<Session> = {},
  services: Partial<Services> = {},
) {
  await startSession({ ...testSession, ...session });
  await renderApp(url, services);
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
}

/** Saving is throttled; this waits until the stored cache contains `text`. */
export function waitForSavedCache(text: string) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem(getAccountKey(testSession, 'cache'))).toContain(text),
  );
}
