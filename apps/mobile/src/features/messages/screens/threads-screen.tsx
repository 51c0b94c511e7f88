import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { flattenPages } from '@/shared/api/paging';
import { RootHeader } from '@/shared/components/screen/header';
import { ListScreen } from '@/shared/components/screen/list-screen';
import { Button, IconButton } from '@/shared/components/ui/button';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { ThreadRow } from '../components/thread-row';
import { threadsQuery } from '../lib/queries';

/** Screen widths, at the default text size, at which the Russian title and button fit on one line. */
const MIN_WIDTH_FOR_LABEL = 350;
const MIN_WIDTH_FOR_LABEL_AND_ICON = 375;

export function ThreadsScreen(): ReactNode {
  const { t } = useLocale();
  const scaledWidth = useWindowDimensions().width / useTheme().fontScale;
  const query = useInfiniteQuery(threadsQuery);
  const threads = flattenPages(query.data);
  const isEmpty = query.data !== undefined && threads.length === 0;
  const newQuestion = {
    label: t('messages.newQuestion'),
    onPress: () => router.navigate('/new-question'),
  };
  const headerAction =
    scaledWidth < MIN_WIDTH_FOR_LABEL ? (
      <IconButton {...newQuestion} icon={Plus} variant="primary" />
    ) : (
      <Button
        {...newQuestion}
        icon={scaledWidth < MIN_WIDTH_FOR_LABEL_AND_ICON ? undefined : Plus}
        size="compact"
      />
    );
  return (
    <ListScreen
      header={<RootHeader title={t('messages.title')} trailing={!isEmpty && headerAction} />}
      query={query}
      items={threads}
      renderItem={(thread, isLast) => <ThreadRow thread={thread} isLast={isLast} />}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t('messages.empty')}
          text={t('messages.emptyText')}
          action={newQuestion}
        />
      }
    />
  );
}
