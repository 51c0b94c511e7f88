import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useLocale } from '@/shared/i18n/use-locale';

import { useAccount } from '../lib/use-account';
import { Avatar } from './avatar';

/** `fallbackName` gives the initials of someone who has no name in a register. */
export function ProfileButton({ fallbackName }: { fallbackName?: string }): ReactNode {
  const { t } = useLocale();
  const fullName = useAccount().data?.fullName ?? fallbackName;
  return (
    <Pressable
      role="button"
      aria-label={t('account.profile')}
      onPress={() => router.navigate('/profile')}
      className="active:opacity-60"
    >
      <Avatar fullName={fullName} size="button" />
    </Pressable>
  );
}
