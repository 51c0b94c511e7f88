import type { Account } from '@kalitka/api-types';
import { router } from 'expo-router';

import { queryClient } from '@/shared/api/query-client';
import { truncateText } from '@/shared/format/text';
import { MAX_NAME_LENGTH } from '@/shared/forms/schemas';
import { type Session, sessionStore } from '@/shared/session/session';

type Role = 'guest' | Account['status'];

const startHrefs = { guest: '/sign-in', applicant: '/join', member: '/' } as const;

/** Decides which group of routes is open. */
export function getRole(session: Session | null, account: Account | undefined): Role {
  if (!session) return 'guest';
  return account?.status ?? (session.registerMatch ? 'member' : 'applicant');
}

export function goToStart(): void {
  router.replace(startHrefs[getRole(sessionStore.get(), queryClient.getQueryData(['me']))]);
}

/** A screen opened by a deep link has no history, and goes to the start instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goToStart();
}

/** Opens a prefilled question to the board. */
export function openQuestion(subject: string, text?: string): void {
  router.navigate({
    pathname: '/new-question',
    params: { subject: truncateText(subject, MAX_NAME_LENGTH), text },
  });
}
