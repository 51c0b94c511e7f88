import type { NewsItem } from '@kalitka/api-types';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BoardPhoneRow } from '@/features/account';
import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { IconTile } from '@/shared/components/ui/icon';
import { LinkedText } from '@/shared/components/ui/linked-text';
import { Row } from '@/shared/components/ui/row';
import { Text } from '@/shared/components/ui/text';
import { formatDateTime, formatPattern } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';

import { NewsByline } from '../components/news-byline';
import { NewsSkeleton } from '../components/news-skeleton';
import { createNewsItemQuery } from '../lib/queries';

export function NewsItemScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(createNewsItemQuery(id));
  return (
    <ScrollScreen header={<StackHeader title={t('news.itemTitle')} />} queries={[query]}>
      <QueryContent query={query} skeleton={<NewsSkeleton itemCount={1} />}>
        {(item) => (
          <>
            <NewsByline item={item} />
            <Text variant="title" role="heading">
              {item.title}
            </Text>
            <EventRows item={item} />
            <LinkedText text={item.body} />
            <ScreenActions>
              <BoardPhoneRow isLast />
            </ScreenActions>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function EventRows({ item: { eventAt, place } }: { item: NewsItem }): ReactNode {
  const { language } = useLocale();
  if (!eventAt && !place) return null;
  return (
    <View>
      {!!eventAt && (
        <Row
          leading={<IconTile icon={Calendar} tone="info" />}
          title={formatDateTime(eventAt, language)}
          subtitle={formatPattern(eventAt, 'cccc', language)}
          isLast={!place}
        />
      )}
      {!!place && <Row leading={<IconTile icon={MapPin} tone="info" />} title={place} isLast />}
    </View>
  );
}
