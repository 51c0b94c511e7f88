// The preview has no file system, so a draft holds its photo as a data URL.

export async function storeDraftPhoto(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function getDraftPhotoUri(storageKey: string): string {
  return storageKey;
}

export function deleteDraftPhoto(): void {}
