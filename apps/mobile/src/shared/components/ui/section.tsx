import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/shared/i18n/use-locale';

import { Button } from './button';
import { Text } from './text';

type SectionProps = PropsWithChildren<{
  title: string;
  /** Quiet text at the end of the heading line. */
  detail?: string;
  onShowAll?: () => void;
}>;

export function Section({ title, detail, onShowAll, children }: SectionProps): ReactNode {
  const { t } = useLocale();
  return (
    <View>
      {/* The title wraps before "All" does, which alone on a line would name nothing. */}
      <View
        className={`min-h-touch flex-row content-center items-center justify-between gap-x-3 ${onShowAll ? '' : 'flex-wrap py-1.5'}`}
      >
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {!!detail && (
          <Text variant="labelStrong" color="mutedText">
            {detail}
          </Text>
        )}
        {onShowAll && (
          <Button
            label={t('common.all')}
            accessibilityLabel={t('common.showAll', { section: title })}
            variant="plain"
            size="inline"
            onPress={onShowAll}
          />
        )}
      </View>
      {children}
    </View>
  );
}
