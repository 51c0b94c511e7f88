import { Image } from 'expo-image';

// Images are cached by upload id, because a signed link differs every time. The cache only saves a
// download, so a failure of it is a miss.

export async function findCachedImage(uploadId: string): Promise<string | undefined> {
  try {
    const path = await Image.getCachePathAsync(uploadId);
    return path ? `file://${path}` : undefined;
  } catch {
    return undefined;
  }
}

export async function cacheImage(uploadId: string, uri: string): Promise<void> {
  try {
    await Image.writeToCacheAsync(uri, uploadId);
  } catch {
    // The image is downloaded when it is first shown.
  }
}
