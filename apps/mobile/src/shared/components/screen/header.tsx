import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/shared/components/ui/button';
import { DetailsText } from '@/shared/components/ui/details-text';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { goBack } from '@/shared/lib/navigation';
import { useTheme } from '@/shared/theme/theme';

/** The header of a screen that was opened from another. */
export function StackHeader({ title }: { title: string }): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  return (
    <View className="min-h-header flex-row items-center px-2 py-1">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      <View className={`flex-1 ${isLargeText ? 'pr-3' : 'pr-touch'}`}>
        <DetailsText
          variant="heading"
          role="heading"
          align={isLargeText ? 'left' : 'center'}
          numberOfLines={2}
        >
          {title}
        </DetailsText>
      </View>
    </View>
  );
}

/** The header of a tab, or of another screen with nothing to go back to. */
export function RootHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <View className="min-h-header flex-row items-center justify-between gap-3 px-gutter py-1">
      <Text variant="title" role="heading">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
