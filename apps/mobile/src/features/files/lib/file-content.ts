import { File } from 'expo-file-system';

import type { LocalFile } from './local-file';

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array> {
  const handle = new File(uri).open();
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** React Native streams a part from its `uri`. Android refuses a part without a `type`. */
export async function createUploadForm({ uri, name, contentType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: contentType } as unknown as Blob);
  return form;
}
