import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const DRAFT_DIRECTORY_NAME = 'drafts';
export const EXPORT_DIRECTORY_NAME = 'exports';
const DOCUMENT_DIRECTORY_NAME = 'DocumentPicker';

/** Ours, and those in which the Expo pickers leave their copies. */
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'ImagePicker',
  'ImageManipulator',
  DOCUMENT_DIRECTORY_NAME,
];

/** Moves a picked document to where `deleteCachedFiles` finds it, and returns its new URI. */
export async function moveDocumentToCache(uri: string): Promise<string> {
  const directory = new Directory(Paths.cache, DOCUMENT_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  const destination = new File(directory, `${randomUUID()}.pdf`);
  await new File(uri).move(destination);
  return destination.uri;
}

export async function deleteCachedFiles(): Promise<void> {
  CACHE_DIRECTORY_NAMES.forEach((name) => deleteDirectory(new Directory(Paths.cache, name)));
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export function deleteDraftFiles(): void {
  deleteDirectory(new Directory(Paths.document, DRAFT_DIRECTORY_NAME));
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}
