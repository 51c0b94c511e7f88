import type { Account, Association } from '@kalitka/api-types';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { Avatar } from './avatar';
import { BoardPhoneRow } from './board-phone-row';

export function AccountSummary({
  account: { fullName, email, status },
}: {
  account: Account;
}): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  return (
    <View className="flex-row items-center gap-4">
      {!isLargeText && <Avatar fullName={fullName} size="profile" />}
      <View className="flex-1 gap-0.5">
        <Text variant={isLargeText ? 'bodyStrong' : 'heading'}>
          {fullName ?? t(`account.statuses.${status}`)}
        </Text>
        <Text variant="label" color="mutedText">
          {email}
        </Text>
      </View>
    </View>
  );
}

export function AssociationRows({
  association: { name, region },
}: {
  association: Association;
}): ReactNode {
  return (
    <>
      <Row title={name} subtitle={region} leading={<IconTile icon={Trees} tone="primary" />} />
      <BoardPhoneRow />
    </>
  );
}
