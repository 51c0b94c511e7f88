import { useInfiniteQuery } from '@tanstack/react-query';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';

import { BoardPhoneRow } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';
import { RootHeader } from '@/shared/components/screen/header';
import { ListScreen } from '@/shared/components/screen/list-screen';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { useLocale } from '@/shared/i18n/use-locale';

import { FeedItem } from '../components/feed-item';
import { NewsSkeleton } from '../components/news-skeleton';
import { newsQuery } from '../lib/queries';

export function NewsScreen(): ReactNode {
  const { t } = useLocale();
  const news = useInfiniteQuery(newsQuery);
  return (
    <ListScreen
      header={<RootHeader title={t('news.title')} />}
      query={news}
      items={flattenPages(news.data)}
      listHeader={<BoardPhoneRow />}
      renderItem={(item, isLast) => <FeedItem item={item} isLast={isLast} />}
      skeleton={<NewsSkeleton itemCount={4} />}
      empty={<EmptyState icon={Newspaper} title={t('news.empty')} text={t('news.emptyText')} />}
    />
  );
}
