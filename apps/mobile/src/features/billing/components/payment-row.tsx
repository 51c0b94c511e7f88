import type { Payment } from '@kalitka/api-types';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo, type ReactNode } from 'react';

import { Amount } from '@/shared/components/ui/amount';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { formatPattern } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';

type PaymentRowProps = { payment: Payment; plotNumber: string | undefined; isLast: boolean };

export const PaymentRow = memo(function PaymentRow({
  payment,
  plotNumber,
  isLast,
}: PaymentRowProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Row
      leading={<IconTile icon={ArrowUpRight} tone="primary" />}
      title={formatPattern(payment.date, 'd MMMM', language)}
      subtitle={joinDetails(plotNumber && t('common.plot', { number: plotNumber }), payment.source)}
      trailing={<Amount amountKop={payment.amountKop} />}
      isLast={isLast}
    />
  );
});
