import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { i18n } from '@/shared/i18n/i18n';
import { endSession } from '@/shared/session/session';

import { mockServer } from './mock-server';
import { MockSocket } from './mock-socket';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's test library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-image', () => {
  const { Image } = jest.requireActual('react-native');
  return {
    Image: Object.assign(Image, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
  };
});

// Query results arrive between a test's steps, outside its own act() calls.
notifyManager.setNotifyFunction((notify) => act(notify));

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => {
  mockServer.listen({ onUnhandledRequest: 'error' });
  Object.defineProperty(globalThis, 'WebSocket', { value: MockSocket, configurable: true });
});

afterEach(async () => {
  await cleanupAsync();
  await endSession();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
  onlineManager.setOnline(true);
  mockServer.resetHandlers();
  MockSocket.reset();
  jest.clearAllMocks();
});

afterAll(() => mockServer.close());
