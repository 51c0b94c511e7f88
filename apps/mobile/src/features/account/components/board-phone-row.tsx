import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { IconTile } from '@/shared/components/ui/icon';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { Row } from '@/shared/components/ui/row';
import { useLocale } from '@/shared/i18n/use-locale';

import { useBoardPhone } from '../lib/use-board-phone';

/** Renders nothing if the board has published no phone number. */
export function BoardPhoneRow({ isLast }: { isLast?: boolean }): ReactNode {
  const { t } = useLocale();
  const boardPhone = useBoardPhone();
  if (!boardPhone) return null;
  const { phone, callBoard, error } = boardPhone;
  return (
    <>
      <Row
        leading={<IconTile icon={Phone} tone="primary" />}
        title={t('account.callBoard')}
        subtitle={phone}
        hasChevron
        isLast={isLast}
        onPress={callBoard}
      />
      <ErrorNotice message={error} />
    </>
  );
}
