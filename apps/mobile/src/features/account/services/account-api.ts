import type { Account } from '@kalitka/api-types';

import { getJson } from '@/shared/api/http-client';

export function fetchAccount(): Promise<Account> {
  return getJson('/me');
}
