import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { hasErrorCode } from '@/shared/api/request-error';

export type SendWithId = <Result>(create: (id: string) => Promise<Result>) => Promise<Result>;

/**
 * Gives a create request one id across its retries, so that a retry after a timeout makes no
 * duplicate. The id changes once the server is known to hold a record with it.
 */
export function useClientId(): SendWithId {
  const idRef = useRef<string>(undefined);
  return async (create) => {
    idRef.current ??= randomUUID();
    try {
      const result = await create(idRef.current);
      idRef.current = undefined;
      return result;
    } catch (error) {
      if (hasErrorCode(error, 'id_reused')) idRef.current = undefined;
      throw error;
    }
  };
}
