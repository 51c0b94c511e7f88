import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { z } from 'zod/v3';

import type { LocalFile } from '@/features/files';
import { createStore, useStore } from '@/shared/lib/store';
import { readStoredJson } from '@/shared/lib/stored-json';
import { getAccountKey, type Session, sessionStore, useSession } from '@/shared/session/session';

import { deleteDraftPhoto, getDraftPhotoUri, storeDraftPhoto } from './draft-photos';

const STORAGE_NAME = 'reading-drafts';

/** Drafts are the member's own data: a new version must convert this one, never drop it. */
const FORMAT_VERSION = 1;

const draftSchema = z.object({
  /** As typed, valid or not. */
  text: z.string(),
  takenAt: z.string(),
  photo: z
    .object({
      storageKey: z.string(),
      name: z.string(),
      sizeBytes: z.number(),
      uploadId: z.string().optional(),
    })
    .optional(),
  /** The request that may have reached the server. An edit clears it. */
  attempt: z.object({ id: z.string(), photoId: z.string().optional() }).optional(),
  /** Set while a picker is open, to tell whose photo a restarted app receives. */
  isAwaitingPhoto: z.boolean().optional(),
});

const storedDraftsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  drafts: z.record(draftSchema),
});

export type Draft = z.infer<typeof draftSchema>;

type DraftsState = {
  session: Session;
  /** By meter id. */
  drafts: Record<string, Draft>;
  hasSaveFailed: boolean;
};

const draftsStore = createStore<DraftsState | undefined>(undefined);

/** Undefined until the account's drafts have been read from the phone. */
export function useDrafts(): DraftsState | undefined {
  const session = useSession();
  const state = useStore(draftsStore);
  useEffect(() => void loadDrafts(), [session]);
  return state?.session === session ? state : undefined;
}

export async function loadDrafts(): Promise<Record<string, Draft>> {
  const session = sessionStore.get();
  if (session && !getCurrentState()) {
    const stored = await readStoredJson(getAccountKey(session, STORAGE_NAME), storedDraftsSchema);
    if (session === sessionStore.get() && !getCurrentState()) {
      draftsStore.set({ session, drafts: stored?.drafts ?? {}, hasSaveFailed: false });
    }
  }
  return getCurrentState()?.drafts ?? {};
}

export function getDraft(meterId: string): Draft | undefined {
  return getCurrentState()?.drafts[meterId];
}

export function hasContent(draft: Draft | undefined): draft is Draft {
  return draft !== undefined && (draft.text.trim() !== '' || draft.photo !== undefined);
}

export function getDraftFile(draft: Draft | undefined): LocalFile | undefined {
  if (!draft?.photo) return undefined;
  const { storageKey, ...file } = draft.photo;
  return { ...file, uri: getDraftPhotoUri(storageKey), contentType: 'image/jpeg' };
}

/** Resolves once the change is on the phone. A failed write sets `hasSaveFailed` instead of rejecting. */
export async function updateDraft(meterId: string, change: Partial<Draft>): Promise<void> {
  const state = getCurrentState();
  if (!state) return;
  const { [meterId]: previous, ...drafts } = state.drafts;
  const draft: Draft = { text: '', takenAt: new Date().toISOString(), ...previous, ...change };
  if (draft.isAwaitingPhoto || hasContent(draft)) drafts[meterId] = draft;
  draftsStore.set({ ...state, drafts });
  try {
    const json = JSON.stringify({ version: FORMAT_VERSION, drafts });
    await AsyncStorage.setItem(getAccountKey(state.session, STORAGE_NAME), json);
    if (previous?.photo && previous.photo.storageKey !== draft.photo?.storageKey) {
      deleteDraftPhoto(previous.photo.storageKey);
    }
    setSaveFailed(false);
  } catch {
    setSaveFailed(true);
  }
}

/** Ends the wait for a picker. Without `file`, the draft keeps the photo that it has. */
export async function receiveDraftPhoto(
  meterId: string,
  file: LocalFile | undefined,
): Promise<void> {
  await updateDraft(meterId, { isAwaitingPhoto: false });
  if (!file || !getCurrentState()) return;
  try {
    const { name, sizeBytes } = file;
    const photo = { storageKey: await storeDraftPhoto(file.uri), name, sizeBytes };
    await updateDraft(meterId, { photo, attempt: undefined });
  } catch {
    setSaveFailed(true);
  }
}

export function discardDraft(meterId: string): Promise<void> {
  return updateDraft(meterId, { text: '', photo: undefined, isAwaitingPhoto: false });
}

/** Undefined after a sign-out too, so that a late write cannot bring the account's data back. */
function getCurrentState(): DraftsState | undefined {
  const state = draftsStore.get();
  return state?.session === sessionStore.get() ? state : undefined;
}

function setSaveFailed(hasSaveFailed: boolean): void {
  const state = getCurrentState();
  if (state && state.hasSaveFailed !== hasSaveFailed) draftsStore.set({ ...state, hasSaveFailed });
}
