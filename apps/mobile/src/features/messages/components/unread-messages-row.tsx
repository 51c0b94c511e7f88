import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { flattenPages } from '@/shared/api/paging';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';

import { openThread } from '../lib/open-thread';
import { threadsQuery } from '../lib/queries';
import { useUnreadCount } from '../lib/use-unread-count';

/** Home's row. It opens the thread itself if one holds all the unread messages. */
export function UnreadMessagesRow(): ReactNode {
  const { t } = useLocale();
  const unreadCount = useUnreadCount();
  const threads = flattenPages(useInfiniteQuery(threadsQuery).data);
  if (unreadCount === 0) return null;

  const unreadThreads = threads.filter((thread) => thread.unreadCount > 0);
  const onlyThread = unreadThreads.find((thread) => thread.unreadCount === unreadCount);
  return (
    <Row
      leading={<IconTile icon={MessageCircle} tone="primary" />}
      title={t('messages.unreadCount', { count: unreadCount })}
      subtitle={joinDetails(...unreadThreads.map((thread) => thread.subject))}
      subtitleLines={2}
      hasChevron
      isLast
      onPress={() => (onlyThread ? openThread(onlyThread.id) : router.navigate('/messages'))}
    />
  );
}
