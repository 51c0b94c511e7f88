// The preview has no file system, so it has no files to delete.

export function moveDocumentToCache(uri: string): Promise<string> {
  return Promise.resolve(uri);
}

export function deleteCachedFiles(): Promise<void> {
  return Promise.resolve();
}

export function deleteDraftFiles(): void {}
