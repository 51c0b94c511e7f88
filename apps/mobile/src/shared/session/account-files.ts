import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const DRAFT_DIRECTORY_NAME = 'drafts';
export const EXPORT_DIRECTORY_NAME = 'exports';

/** Ours, and those in which the Expo pickers leave their copies. */
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
];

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
