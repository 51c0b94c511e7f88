import { queryOptions } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import { fetchUploadUrl } from '../services/files-api';
import { findCachedImage } from './image-cache';

/** Half the lifetime of a signed link. */
const LINK_REUSE_MS = 5 * 60_000;

/** The phone's own copy if it has one, so that a photo shows offline; else a signed link. */
export const createImageSourceQuery = (uploadId: string) =>
  queryOptions({
    queryKey: ['uploads', uploadId],
    queryFn: async (): Promise<ImageSource> => {
      const cachedUri = await findCachedImage(uploadId);
      return cachedUri
        ? { uri: cachedUri }
        : { uri: await fetchUploadUrl(uploadId), cacheKey: uploadId };
    },
    staleTime: LINK_REUSE_MS,
    meta: { isTransient: true },
  });
