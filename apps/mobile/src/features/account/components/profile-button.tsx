import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { IconButton } from '@/shared/components/ui/button';
import { useLocale } from '@/shared/i18n/use-locale';

export function ProfileButton(): ReactNode {
  const { t } = useLocale();
  return (
    <IconButton
      icon={User}
      label={t('account.profile')}
      variant="secondary"
      onPress={() => router.navigate('/profile')}
    />
  );
}
