import type { Thread } from '@kalitka/api-types';
import { isToday } from 'date-fns/isToday';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/shared/components/ui/badge';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { Text } from '@/shared/components/ui/text';
import { formatDay, formatTime } from '@/shared/format/dates';
import { createPreview } from '@/shared/format/preview';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { openThread } from '../lib/open-thread';

type ThreadRowProps = { thread: Thread; isLast: boolean };

export const ThreadRow = memo(function ThreadRow({
  thread: { id, subject, updatedAt, unreadCount, lastMessage },
  isLast,
}: ThreadRowProps): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const hasUnread = unreadCount > 0;
  const preview = createPreview(lastMessage.text || (lastMessage.attachment?.name ?? ''));
  const formatUpdate = isToday(Date.parse(updatedAt)) ? formatTime : formatDay;
  return (
    <Row
      leading={<IconTile icon={MessageCircle} tone={hasUnread ? 'primary' : 'neutral'} />}
      title={subject}
      titleLines={3}
      subtitle={`${t(`messages.authors.${lastMessage.author}`)}: ${preview}`}
      subtitleColor={hasUnread ? 'text' : 'mutedText'}
      subtitleLines={isLargeText ? 2 : 1}
      trailing={
        <>
          <Text variant="label" color="mutedText">
            {formatUpdate(updatedAt, language)}
          </Text>
          {hasUnread && (
            <View role="img" aria-label={t('messages.unreadCount', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </>
      }
      isLast={isLast}
      onPress={() => openThread(id)}
    />
  );
});
