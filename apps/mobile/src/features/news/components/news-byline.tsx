import type { NewsItem, NewsType } from '@kalitka/api-types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/shared/components/ui/badge';
import { Text } from '@/shared/components/ui/text';
import { formatDay } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';
import type { Tone } from '@/shared/theme/tones';

const typeTones: Record<NewsType, Tone> = {
  announcement: 'warning',
  event: 'info',
  about: 'primary',
};

/** The item's type and the day of its publication. */
export function NewsByline({ item }: { item: NewsItem }): ReactNode {
  const { t, language } = useLocale();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Badge label={t(`news.types.${item.type}`)} tone={typeTones[item.type]} />
      <Text variant="label" color="mutedText">
        {formatDay(item.publishedAt, language)}
      </Text>
    </View>
  );
}
