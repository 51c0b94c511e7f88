import type { Accrual, AccrualCategory } from '@kalitka/api-types';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Hammer from 'lucide-react-native/icons/hammer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sprout from 'lucide-react-native/icons/sprout';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';

import { Amount } from '@/shared/components/ui/amount';
import { Badge } from '@/shared/components/ui/badge';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { formatDate, formatPeriod } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';
import type { Tone } from '@/shared/theme/tones';

import type { AccrualStatus } from '../lib/debt';

const categoryTiles: Record<AccrualCategory, { icon: LucideIcon; tone: Tone }> = {
  membership: { icon: Sprout, tone: 'primary' },
  target: { icon: Hammer, tone: 'info' },
  electricity: { icon: Zap, tone: 'warning' },
  water: { icon: Droplet, tone: 'info' },
  other: { icon: ReceiptText, tone: 'neutral' },
};

export const statusTones: Record<AccrualStatus, Tone> = {
  recalculation: 'info',
  overpaid: 'info',
  paid: 'primary',
  overdue: 'danger',
  partlyPaid: 'neutral',
  unpaid: 'neutral',
};

type AccrualRowProps = { accrual: Accrual; status: AccrualStatus; isLast: boolean };

export const AccrualRow = memo(function AccrualRow({
  accrual,
  status,
  isLast,
}: AccrualRowProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Row
      leading={<IconTile {...categoryTiles[accrual.category]} />}
      title={accrual.item}
      titleLines={3}
      subtitle={joinDetails(
        formatPeriod(accrual.period, accrual.periodKind, language),
        accrual.outstandingKop > 0 &&
          t('billing.accruals.due', { date: formatDate(accrual.dueDate, language) }),
      )}
      trailing={
        <>
          <Amount amountKop={status === 'paid' ? accrual.paidKop : accrual.outstandingKop} />
          {status !== 'unpaid' && (
            <Badge label={t(`billing.accruals.${status}`)} tone={statusTones[status]} />
          )}
        </>
      }
      isLast={isLast}
      onPress={() => router.navigate({ pathname: '/accruals/[id]', params: { id: accrual.id } })}
    />
  );
});
