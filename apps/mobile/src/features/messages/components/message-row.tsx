import type { Message } from '@kalitka/api-types';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { LinkedText } from '@/shared/components/ui/linked-text';
import { Text } from '@/shared/components/ui/text';
import { formatDay, formatTime } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { MessageAttachment } from './message-attachment';

const bubbleClassNames = {
  member: 'self-end rounded-br-bar border-primary-soft bg-primary-soft',
  board: 'self-start rounded-bl-bar border-border bg-surface',
};

type MessageRowProps = { message: Message; isFirstOfDay: boolean };

export const MessageRow = memo(function MessageRow({
  message: { author, text, attachment, createdAt },
  isFirstOfDay,
}: MessageRowProps): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const time = formatTime(createdAt, language);
  const widthClassName = isLargeText ? 'max-w-[94%]' : 'max-w-[85%]';
  return (
    <View className="py-1">
      {isFirstOfDay && (
        <View className="pb-2.5 pt-2">
          <Text variant="label" color="mutedText" align="center" role="heading">
            {formatDay(createdAt, language)}
          </Text>
        </View>
      )}
      <View
        className={`gap-1 rounded-input border px-3.5 py-2.5 ${widthClassName} ${attachment ? 'w-full' : ''} ${bubbleClassNames[author]}`}
      >
        {author === 'board' && (
          <Text variant="labelStrong" color="primary">
            {t('messages.authors.board')}
          </Text>
        )}
        {!!text && <LinkedText text={text} />}
        {attachment && <MessageAttachment upload={attachment} />}
        <Text
          variant="label"
          color="mutedText"
          align="right"
          accessibilityLabel={`${t(`messages.authors.${author}`)}, ${time}`}
        >
          {time}
        </Text>
      </View>
    </View>
  );
});
