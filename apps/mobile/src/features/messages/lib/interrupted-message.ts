import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod/v3';

import { type LocalFile, recoverPendingPhoto } from '@/features/files';
import { readStoredJson } from '@/shared/lib/stored-json';
import { getAccountKey, sessionStore } from '@/shared/session/session';

import { openThread } from './open-thread';

// Android may destroy the app's activity while a picker is open, and with it the typed message.

const STORAGE_NAME = 'interrupted-message';

const messageSchema = z.object({
  /** Absent for a new question. */
  threadId: z.string().optional(),
  subject: z.string().optional(),
  text: z.string(),
});

export type TypedMessage = z.infer<typeof messageSchema>;
type RecoveredMessage = TypedMessage & { file: LocalFile | undefined };

let recoveredMessage: RecoveredMessage | undefined;

function getStorageKey(): string | undefined {
  const session = sessionStore.get();
  return session ? getAccountKey(session, STORAGE_NAME) : undefined;
}

/** Keeps `message` on the phone for as long as `pick` runs. */
export async function keepMessageDuring<Result>(
  message: TypedMessage,
  pick: () => Promise<Result>,
): Promise<Result> {
  const key = getStorageKey();
  if (!key) return pick();
  // A full storage must not stop the picker.
  await AsyncStorage.setItem(key, JSON.stringify(message)).catch(() => undefined);
  const result = await pick();
  await AsyncStorage.removeItem(key);
  return result;
}

/** Reopens the form of a message that a restart interrupted. Mount it once for a member. */
export function MessageRecovery(): null {
  useEffect(() => void reopenInterruptedMessage(), []);
  return null;
}

async function reopenInterruptedMessage(): Promise<void> {
  const key = getStorageKey();
  const message = key && (await readStoredJson(key, messageSchema));
  if (!message) return;
  await AsyncStorage.removeItem(key);
  recoveredMessage = { ...message, file: await recoverPendingPhoto().catch(() => undefined) };
  if (message.threadId) openThread(message.threadId);
  else router.navigate('/new-question');
}

/** The recovered message, for the first form that opens on its thread. */
export function useRecoveredMessage(threadId: string | undefined): RecoveredMessage | undefined {
  const [message] = useState(() =>
    recoveredMessage?.threadId === threadId ? recoveredMessage : undefined,
  );
  useEffect(() => {
    if (message) recoveredMessage = undefined;
  }, [message]);
  return message;
}
