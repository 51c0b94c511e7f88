import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { queryClient } from '@/shared/api/query-client';
import { createStore, useStore } from '@/shared/lib/store';
import { readStoredJson } from '@/shared/lib/stored-json';

import { deleteCachedFiles, deleteDraftFiles } from './account-files';
import { persistCache } from './cache-persistence';

const SESSION_KEY = 'session';
/** Names the account whose data is on the phone, also after its session has expired. */
const OWNER_KEY = 'account:owner';
const ACCOUNT_KEY_PREFIX = 'account:';

const sessionSchema = z.object({
  token: z.string(),
  email: z.string(),
  /** Picks the first screen until /me has answered. */
  registerMatch: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;

export const sessionStore = createStore<Session | null>(null);

let stopPersisting: (() => void) | undefined;

export function useSession(): Session | null {
  return useStore(sessionStore);
}

/** The storage key for data of the account, such as a draft. Signing out removes every such key. */
export function getAccountKey(session: Session, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${session.email}:${name}`;
}

export async function restoreSession(): Promise<void> {
  await activateSession(await readStoredJson(SESSION_KEY, sessionSchema));
}

export async function startSession(session: Session): Promise<void> {
  if ((await AsyncStorage.getItem(OWNER_KEY)) !== session.email) await deleteAccountData();
  await AsyncStorage.multiSet([
    [SESSION_KEY, JSON.stringify(session)],
    [OWNER_KEY, session.email],
  ]);
  await activateSession(session);
}

/** Follows a 401. Drafts stay for the same account, so an expired session loses nothing typed. */
export async function expireSession(): Promise<void> {
  const session = sessionStore.get();
  if (!session) return;
  await activateSession(null);
  await AsyncStorage.multiRemove([SESSION_KEY, getAccountKey(session, 'cache')]);
  await deleteCachedFiles();
}

/** Follows a sign-out or a deletion, and leaves none of the account's data on the phone. */
export async function endSession(): Promise<void> {
  await expireSession();
  await deleteAccountData();
}

/** Discards the saved server data, and keeps the session and the drafts. */
export async function dropCache(): Promise<void> {
  const session = sessionStore.get();
  if (!session) return;
  stopPersisting?.();
  await AsyncStorage.removeItem(getAccountKey(session, 'cache'));
}

async function activateSession(session: Session | null): Promise<void> {
  stopPersisting?.();
  sessionStore.set(null);
  queryClient.clear();
  stopPersisting = session ? await persistCache(getAccountKey(session, 'cache')) : undefined;
  sessionStore.set(session);
}

async function deleteAccountData(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
  deleteDraftFiles();
}
