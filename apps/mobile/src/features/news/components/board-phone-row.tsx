import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/features/account';
import { IconTile } from '@/shared/components/ui/icon';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { Row } from '@/shared/components/ui/row';
import { getPhoneUrl } from '@/shared/format/links';
import { useLocale } from '@/shared/i18n/use-locale';
import { useLinkOpener } from '@/shared/lib/use-link-opener';

/** Renders nothing if the board has published no phone number. */
export function BoardPhoneRow(): ReactNode {
  const { t } = useLocale();
  const { openLink, error } = useLinkOpener();
  const phone = useAccount().data?.association?.phone;
  if (!phone) return null;
  return (
    <>
      <View className="rounded-tile border border-border bg-surface px-3">
        <Row
          leading={<IconTile icon={Phone} tone="primary" />}
          title={t('news.callBoard')}
          subtitle={phone}
          hasChevron
          isLast
          onPress={() => openLink(getPhoneUrl(phone))}
        />
      </View>
      <ErrorNotice message={error} />
    </>
  );
}
