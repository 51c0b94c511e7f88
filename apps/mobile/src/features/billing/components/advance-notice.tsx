import type { Plot } from '@kalitka/api-types';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';

import { Notice } from '@/shared/components/ui/notice';
import { formatMoney } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';

export function AdvanceNotice({ plot }: { plot: Plot }): ReactNode {
  const { t, language } = useLocale();
  if (plot.advanceKop === 0) return null;
  return (
    <Notice
      tone="primary"
      icon={PiggyBank}
      text={t('billing.advanceNote', { amount: formatMoney(plot.advanceKop, language) })}
    />
  );
}
