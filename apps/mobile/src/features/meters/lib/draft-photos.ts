import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { DRAFT_DIRECTORY_NAME } from '@/shared/session/account-files';

/**
 * Copies a photo out of the cache directory, which the system may clear. Returns a file name, not a
 * URI, because iOS moves the app's directories on an update.
 */
export async function storeDraftPhoto(uri: string): Promise<string> {
  const directory = new Directory(Paths.document, DRAFT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const storageKey = `${randomUUID()}.jpg`;
  await new File(uri).copy(new File(directory, storageKey));
  return storageKey;
}

export function getDraftPhotoUri(storageKey: string): string {
  return new File(Paths.document, DRAFT_DIRECTORY_NAME, storageKey).uri;
}

export function deleteDraftPhoto(storageKey: string): void {
  const file = new File(getDraftPhotoUri(storageKey));
  if (file.exists) file.delete();
}
