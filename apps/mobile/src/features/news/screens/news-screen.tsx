import { useInfiniteQuery } from '@tanstack/react-query';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { useBoardPhone } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';
import { RootHeader } from '@/shared/components/screen/header';
import { ListScreen } from '@/shared/components/screen/list-screen';
import { IconButton } from '@/shared/components/ui/button';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { FeedItem } from '../components/feed-item';
import { NewsSkeleton } from '../components/news-skeleton';
import { newsQuery } from '../lib/queries';

export function NewsScreen(): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const news = useInfiniteQuery(newsQuery);
  const boardPhone = useBoardPhone();
  const callButton = boardPhone && (
    <IconButton
      icon={Phone}
      label={t('account.callBoard')}
      variant="secondary"
      onPress={boardPhone.callBoard}
    />
  );
  return (
    <ListScreen
      header={
        <RootHeader
          title={t(isLargeText ? 'common.tabs.news' : 'news.title')}
          trailing={callButton}
        />
      }
      query={news}
      items={flattenPages(news.data)}
      listHeader={<ErrorNotice message={boardPhone?.error} />}
      renderItem={(item, isLast) => <FeedItem item={item} isLast={isLast} />}
      skeleton={<NewsSkeleton itemCount={4} />}
      empty={<EmptyState icon={Newspaper} title={t('news.empty')} text={t('news.emptyText')} />}
    />
  );
}
