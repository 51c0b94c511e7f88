import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { IconTile } from '@/shared/components/ui/icon';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { Row } from '@/shared/components/ui/row';
import { getPhoneUrl } from '@/shared/format/links';
import { useLocale } from '@/shared/i18n/use-locale';
import { useLinkOpener } from '@/shared/lib/use-link-opener';

import { useAccount } from '../lib/use-account';

/** Renders nothing if the board has published no phone number. */
export function BoardPhoneRow(): ReactNode {
  const { t } = useLocale();
  const { openLink, error } = useLinkOpener();
  const phone = useAccount().data?.association?.phone;
  if (!phone) return null;
  return (
    <>
      <Row
        leading={<IconTile icon={Phone} tone="primary" />}
        title={t('account.callBoard')}
        subtitle={phone}
        hasChevron
        onPress={() => openLink(getPhoneUrl(phone))}
      />
      <ErrorNotice message={error} />
    </>
  );
}
