import AsyncStorage from '@react-native-async-storage/async-storage';
import { colorScheme } from 'nativewind';
import { z } from 'zod/v3';

import { getDeviceLanguage, i18n } from '@/shared/i18n/i18n';

import { createStore, useStore } from './store';
import { readStoredJson } from './stored-json';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'ru']),
  appearance: z.enum(['system', 'light', 'dark']),
});

/** Choices that belong to the phone and outlast a sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

const defaultPreferences: Preferences = { language: 'system', appearance: 'system' };
const preferencesStore = createStore(defaultPreferences);

export function usePreferences(): Preferences {
  return useStore(preferencesStore);
}

export async function restorePreferences(): Promise<void> {
  await applyPreferences(
    (await readStoredJson(STORAGE_KEY, preferencesSchema)) ?? defaultPreferences,
  );
}

export async function updatePreferences(change: Partial<Preferences>): Promise<void> {
  const preferences = { ...preferencesStore.get(), ...change };
  await applyPreferences(preferences);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

async function applyPreferences(preferences: Preferences): Promise<void> {
  // The keyboard and the system's pickers follow this setting.
  if (preferences.appearance !== preferencesStore.get().appearance) {
    colorScheme.set(preferences.appearance);
  }
  preferencesStore.set(preferences);
  await i18n.changeLanguage(
    preferences.language === 'system' ? getDeviceLanguage() : preferences.language,
  );
}
