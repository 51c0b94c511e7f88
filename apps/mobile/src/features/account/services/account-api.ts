import type { Account, AccountDeletion, AccountUpdate } from '@kalitka/api-types';

import { getJson, httpClient, postJson } from '@/shared/api/http-client';

export function fetchAccount(): Promise<Account> {
  return getJson('/me');
}

export async function updateAccount(update: AccountUpdate): Promise<Account> {
  return (await httpClient.patch<Account>('/me', update)).data;
}

export async function deleteAccount(request: AccountDeletion): Promise<void> {
  await httpClient.delete('/me', { data: request });
}

export function resendConfirmation(): Promise<void> {
  return postJson('/auth/confirmation');
}

/** Takes the token, because the phone has forgotten the session by the time that this is sent. */
export async function revokeSession(token: string): Promise<void> {
  await httpClient.post('/auth/signout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
