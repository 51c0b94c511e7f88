import type { Plot } from '@kalitka/api-types';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/ui/button';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { openQuestion } from '@/shared/lib/navigation';

/** Leads to a prefilled question about `plots`. It fills the screen unless `isSection`. */
export function NoMeters({ plots, isSection }: { plots: Plot[]; isSection?: boolean }): ReactNode {
  const { t } = useLocale();
  const number = plots.map((plot) => plot.number).join(', ');
  const action = {
    label: t('common.writeToBoard'),
    onPress: () =>
      openQuestion(t('meters.empty.subject', { number }), t('meters.empty.question', { number })),
  };
  if (!isSection) {
    return (
      <EmptyState
        icon={Gauge}
        title={t('meters.empty.title')}
        text={t('meters.empty.text')}
        action={action}
      />
    );
  }
  return (
    <View className="items-start">
      <Text color="mutedText">{t('meters.empty.title')}</Text>
      <Button {...action} variant="plain" size="inline" />
    </View>
  );
}
