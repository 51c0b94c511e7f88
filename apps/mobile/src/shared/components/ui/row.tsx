import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, useTheme } from '@/shared/theme/theme';

import { DetailsText } from './details-text';
import { Icon } from './icon';
import { Text } from './text';

export type RowProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  titleLines?: number;
  subtitleLines?: number;
  /** Usually an IconTile. Large text hides it to make room. */
  leading?: ReactNode;
  /** A figure or a badge. Large text moves it under the subtitle. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** The last row of a group has no hairline. */
  isLast?: boolean;
  onPress?: () => void;
};

export function Row({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'mutedText',
  titleLines,
  subtitleLines,
  leading,
  trailing,
  hasChevron = false,
  isLast = false,
  onPress,
}: RowProps): ReactNode {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && leading}
      <View
        className={`min-h-16 flex-1 flex-row items-center gap-3 py-3 ${isLast ? '' : 'border-b border-border'}`}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" color={titleColor} numberOfLines={titleLines}>
            {title}
          </Text>
          {!!subtitle && (
            <DetailsText color={subtitleColor} numberOfLines={subtitleLines}>
              {subtitle}
            </DetailsText>
          )}
          {trailing && isLargeText && (
            <View className="flex-row flex-wrap items-center gap-2 pt-1">{trailing}</View>
          )}
        </View>
        {trailing && !isLargeText && <View className="items-end gap-0.5">{trailing}</View>}
        {hasChevron && <Icon icon={ChevronRight} color="mutedText" />}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3.5 active:opacity-60"
    >
      {content}
    </Pressable>
  ) : (
    <View className="flex-row items-center gap-3.5">{content}</View>
  );
}

/** Continues a Row under its text, and draws the hairline in its place. Give that Row `isLast`. */
export function RowFooter({ isLast, children }: PropsWithChildren<{ isLast: boolean }>): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View className="flex-row gap-3.5">
      {!isLargeText && <View className="w-tile" />}
      <View className={`flex-1 ${isLast ? '' : 'border-b border-border'}`}>{children}</View>
    </View>
  );
}
