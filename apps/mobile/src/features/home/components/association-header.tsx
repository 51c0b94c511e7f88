import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProfileButton, useAccount } from '@/features/account';
import { Logo } from '@/shared/components/ui/logo';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { shortenAssociationName } from '../lib/short-name';

export function AssociationHeader(): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const associationName = useAccount().data?.association?.name;
  return (
    <View className="min-h-header flex-row items-center gap-2.5 px-gutter">
      {!isLargeText && <Logo size="header" />}
      <View className="flex-1">
        <Text variant="heading" role="heading" numberOfLines={1}>
          {associationName ? shortenAssociationName(associationName) : t('common.appName')}
        </Text>
      </View>
      <ProfileButton />
    </View>
  );
}
