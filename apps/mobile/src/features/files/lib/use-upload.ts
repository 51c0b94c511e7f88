import { useEffect, useRef, useState } from 'react';

import { hasErrorCode, RequestError } from '@/shared/api/request-error';

import { postUpload } from '../services/files-api';
import { createUploadForm } from './file-content';
import { cacheImage } from './image-cache';
import type { LocalFile } from './local-file';

type Uploader = {
  /**
   * Uploads `file`, if there is one, and calls `send` with its upload id. A retry with the same file
   * reuses that id, so the repeated request is identical and the file travels once.
   */
  sendWithFile: <Result>(
    file: LocalFile | undefined,
    send: (uploadId: string | undefined) => Promise<Result>,
  ) => Promise<Result>;
  /** From 0 to 1 while a file is uploading. */
  progress: number | undefined;
  /** Whether the last attempt failed in the upload, before `send`. */
  hasFailed: boolean;
};

export function useUpload(): Uploader {
  const [progress, setProgress] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const uploadIdsByUriRef = useRef(new Map<string, string>());
  const controllerRef = useRef<AbortController>(undefined);

  // Once the member has left the form, a slow upload must not go on to send what it held.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadFile(file: LocalFile): Promise<string> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    try {
      const { id } = await postUpload(await createUploadForm(file), controller, setProgress);
      uploadIdsByUriRef.current.set(file.uri, id);
      if (file.contentType === 'image/jpeg') await cacheImage(id, file.uri);
      if (controller.signal.aborted) throw new RequestError('timeout');
      return id;
    } catch (error) {
      setHasFailed(true);
      throw error;
    } finally {
      setProgress(undefined);
    }
  }

  const sendWithFile: Uploader['sendWithFile'] = async (file, send) => {
    setHasFailed(false);
    if (!file) return send(undefined);
    const earlierUploadId = uploadIdsByUriRef.current.get(file.uri) ?? file.uploadId;
    if (earlierUploadId) {
      try {
        return await send(earlierUploadId);
      } catch (error) {
        if (!isUploadUnusable(error)) throw error;
      }
    }
    return send(await uploadFile(file));
  };

  return { sendWithFile, progress, hasFailed };
}

/** The server deletes an upload that stays unattached, and attaches one to a single record. */
function isUploadUnusable(error: unknown): boolean {
  return hasErrorCode(error, 'upload_not_found') || hasErrorCode(error, 'upload_already_attached');
}
