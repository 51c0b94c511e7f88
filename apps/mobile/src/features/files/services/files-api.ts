import type { Upload, UploadUrl } from '@kalitka/api-types';

import { getJson, httpClient } from '@/shared/api/http-client';
import { RequestError } from '@/shared/api/request-error';

/** Longer than a request's timeout: progress reaches 100% while the socket's buffer is still draining. */
export const STALL_TIMEOUT_MS = 30_000;

/** Has no total time limit. Rejects with a timeout when no byte moves for STALL_TIMEOUT_MS, or on abort. */
export async function postUpload(
  form: FormData,
  controller: AbortController,
  onProgress: (fraction: number) => void,
): Promise<Upload> {
  const startStallTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  let isSettled = false;
  try {
    const response = await httpClient.post<Upload>('/uploads', form, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        // axios throttles this callback, so one can follow the response.
        if (isSettled) return;
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress(Math.min(progress, 1));
      },
    });
    return response.data;
  } catch (error) {
    throw controller.signal.aborted ? new RequestError('timeout') : error;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}

export async function fetchUploadUrl(uploadId: string): Promise<string> {
  return (await getJson<UploadUrl>(`/uploads/${encodeURIComponent(uploadId)}/url`)).url;
}
