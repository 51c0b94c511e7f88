import type { NewsItem } from '@kalitka/api-types';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { formatDateTime } from '@/shared/format/dates';
import { createPreview } from '@/shared/format/preview';
import { useLocale } from '@/shared/i18n/use-locale';

import { openNewsItem } from '../lib/open-news-item';
import { NewsByline } from './news-byline';

type FeedItemProps = { item: NewsItem; isLast: boolean };

export const FeedItem = memo(function FeedItem({ item, isLast }: FeedItemProps): ReactNode {
  const { language } = useLocale();
  return (
    <Pressable
      role="button"
      onPress={() => openNewsItem(item.id)}
      className={`gap-1.5 py-4 active:opacity-60 ${isLast ? '' : 'border-b border-border'}`}
    >
      <NewsByline item={item} />
      <Text variant="heading" numberOfLines={4}>
        {item.title}
      </Text>
      <Text color="mutedText" numberOfLines={2}>
        {createPreview(item.body)}
      </Text>
      {!!(item.eventAt ?? item.place) && (
        <View className="flex-row flex-wrap gap-x-5 gap-y-1.5 pt-1">
          {!!item.eventAt && (
            <EventDetail icon={Calendar} text={formatDateTime(item.eventAt, language)} />
          )}
          {!!item.place && <EventDetail icon={MapPin} text={item.place} />}
        </View>
      )}
    </Pressable>
  );
});

function EventDetail({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} size="small" />
      <Text variant="labelStrong" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}
