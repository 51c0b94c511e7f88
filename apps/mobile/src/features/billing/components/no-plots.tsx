import { router } from 'expo-router';
import Fence from 'lucide-react-native/icons/fence';
import type { ReactNode } from 'react';

import { EmptyState } from '@/shared/components/ui/empty-state';
import { useLocale } from '@/shared/i18n/use-locale';

/** Shown in place of a debt, which would read as "nothing to pay". */
export function NoPlots(): ReactNode {
  const { t } = useLocale();
  const action = {
    label: t('billing.noPlots.action'),
    onPress: () => router.navigate('/extra-plot'),
  };
  return (
    <EmptyState
      icon={Fence}
      title={t('billing.noPlots.title')}
      text={t('billing.noPlots.text')}
      action={action}
    />
  );
}
