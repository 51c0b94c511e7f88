import { format } from 'date-fns/format';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getFileSize } from './file-content';
import type { LocalFile } from './local-file';

const MAX_PHOTO_BYTES = 1_000_000;

/** Tried in order. The last has too few pixels to exceed the limit with any content. */
const ENCODINGS = [
  { maxSide: 2048, quality: 0.7 },
  { maxSide: 1600, quality: 0.6 },
  { maxSide: 1200, quality: 0.5 },
  { maxSide: 640, quality: 0.5 },
];

/**
 * Returns a JPEG of at most MAX_PHOTO_BYTES. A small JPEG is re-encoded too: decoding applies the
 * EXIF orientation, and saving writes no metadata, so the photo is upright and has no location.
 */
export async function encodePhoto(sourceUri: string): Promise<LocalFile> {
  for (const { maxSide, quality } of ENCODINGS) {
    const uri = await saveJpeg(sourceUri, maxSide, quality);
    const sizeBytes = await getFileSize(uri);
    if (sizeBytes <= MAX_PHOTO_BYTES) {
      const name = `photo-${format(new Date(), 'yyyy-MM-dd-HHmmss')}.jpg`;
      return { uri, name, contentType: 'image/jpeg', sizeBytes };
    }
  }
  throw new Error(`No encoding of ${sourceUri} fits in ${MAX_PHOTO_BYTES} bytes.`);
}

async function saveJpeg(sourceUri: string, maxSide: number, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own dimensions can be zero or unrotated, so they are read from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSide) {
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  }
  const resized = await context.renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    // A decoded camera image takes about 50 MB, too much to leave to the garbage collector.
    [resized, original, context].forEach((nativeObject) => nativeObject.release());
  }
}
