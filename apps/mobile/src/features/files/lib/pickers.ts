import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { moveDocumentToCache } from '@/shared/session/account-files';

import { encodePhoto } from './encode-photo';
import { getFileSize, readFirstBytes } from './file-content';
import type { LocalFile } from './local-file';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const PDF_SIGNATURE = '%PDF-';

export type FileSource = 'camera' | 'gallery' | 'pdf';

export type PickerProblem =
  'cameraDenied' | 'galleryDenied' | 'cameraFailed' | 'unreadable' | 'tooLarge' | 'notPdf';

/** Has neither field when the member closed the picker. */
export type PickerResult = { file?: LocalFile; problem?: PickerProblem };

const pickers = { camera: takePhoto, gallery: pickPhoto, pdf: pickPdf };

/** Never rejects: every failure is a `problem`. */
export async function launchPicker(source: FileSource): Promise<PickerResult> {
  try {
    return await pickers[source]();
  } catch (error) {
    if (source === 'camera') return { problem: isRefusal(error) ? 'cameraDenied' : 'cameraFailed' };
    return { problem: isRefusal(error) ? 'galleryDenied' : 'unreadable' };
  }
}

/** Returns the photo that was taken while Android had destroyed the app's activity, if any. */
export async function recoverPendingPhoto(): Promise<LocalFile | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (await convertPhoto(result)).file : undefined;
}

async function takePhoto(): Promise<PickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { problem: 'cameraDenied' };
  return convertPhoto(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
}

/** The system's photo picker needs no permission request. */
async function pickPhoto(): Promise<PickerResult> {
  return convertPhoto(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
}

async function convertPhoto({ assets }: ImagePicker.ImagePickerResult): Promise<PickerResult> {
  return assets?.[0] ? { file: await encodePhoto(assets[0].uri) } : {};
}

async function pickPdf(): Promise<PickerResult> {
  // iOS already hands over a temporary copy, which a second copy would leave behind at sign-out.
  const isTemporaryCopy = Platform.OS === 'ios';
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: 'application/pdf',
    copyToCacheDirectory: !isTemporaryCopy,
  });
  if (!assets?.[0]) return {};
  const { uri: pickedUri, name } = assets[0];
  const uri = isTemporaryCopy ? await moveDocumentToCache(pickedUri) : pickedUri;
  // The picker's type comes from the file's name, and its size can be missing.
  const sizeBytes = await getFileSize(uri);
  if (sizeBytes > MAX_FILE_BYTES) return { problem: 'tooLarge' };
  const signature = String.fromCharCode(...(await readFirstBytes(uri, PDF_SIGNATURE.length)));
  if (signature !== PDF_SIGNATURE) return { problem: 'notPdf' };
  return { file: { uri, name, contentType: 'application/pdf', sizeBytes } };
}

function isRefusal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}
