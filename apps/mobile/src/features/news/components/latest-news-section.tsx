import type { NewsItem } from '@kalitka/api-types';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flattenPages } from '@/shared/api/paging';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { Section } from '@/shared/components/ui/section';
import { Text } from '@/shared/components/ui/text';
import { formatDateTime, formatDay, formatPattern, formatTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { openNewsItem } from '../lib/open-news-item';
import { newsQuery } from '../lib/queries';

const LATEST_ITEM_COUNT = 3;

/** Renders nothing without data: Home shows one loading or failed state for all its sections. */
export function LatestNewsSection(): ReactNode {
  const { t } = useLocale();
  const { data } = useInfiniteQuery(newsQuery);
  if (!data) return null;

  const items = flattenPages(data).slice(0, LATEST_ITEM_COUNT);
  return (
    <Section
      title={t('news.title')}
      onShowAll={items.length > 0 ? () => router.navigate('/news') : undefined}
    >
      {items.length === 0 && <Text color="mutedText">{t('news.empty')}</Text>}
      {items.map((item, index) => (
        <NewsRow key={item.id} item={item} isLast={index === items.length - 1} />
      ))}
    </Section>
  );
}

function NewsRow({ item, isLast }: { item: NewsItem; isLast: boolean }): ReactNode {
  const { t, language } = useLocale();
  // Large text hides the tile, so the subtitle then carries the event's date.
  const formatEventTime = useTheme().isLargeText ? formatDateTime : formatTime;
  const isAbout = item.type === 'about';
  return (
    <Row
      leading={
        item.eventAt ? (
          <DateTile date={item.eventAt} />
        ) : (
          <IconTile icon={isAbout ? Sprout : Megaphone} />
        )
      }
      title={item.title}
      titleLines={3}
      subtitle={
        item.eventAt
          ? joinDetails(formatEventTime(item.eventAt, language), item.place)
          : joinDetails(
              t(`news.types.${item.type}`),
              !isAbout && formatDay(item.publishedAt, language),
            )
      }
      subtitleLines={2}
      isLast={isLast}
      onPress={() => openNewsItem(item.id)}
    />
  );
}

function DateTile({ date }: { date: string }): ReactNode {
  const { language } = useLocale();
  return (
    <View className="min-h-tile w-tile items-center justify-center rounded-tile bg-info-soft">
      <Text variant="bodyStrong" color="info">
        {formatPattern(date, 'd', language)}
      </Text>
      <View className="-mt-1">
        <Text variant="tab" color="info">
          {formatPattern(date, 'MMM', language)}
        </Text>
      </View>
    </View>
  );
}
