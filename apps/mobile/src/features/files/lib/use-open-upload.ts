import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { fetchUploadUrl } from '../services/files-api';

/** `mutate(uploadId)` opens the file in the system browser, through a fresh signed link. */
export function useOpenUpload(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: async (uploadId: string) => openBrowserAsync(await fetchUploadUrl(uploadId)),
  });
}
