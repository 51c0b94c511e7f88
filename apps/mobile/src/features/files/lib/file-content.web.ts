import type { LocalFile } from './local-file';

// The preview has no file system; its pickers return blob URLs.
async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function getFileSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array> {
  return new Uint8Array(await (await readBlob(uri)).slice(0, byteCount).arrayBuffer());
}

export async function createUploadForm({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await readBlob(uri), name);
  return form;
}
