import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';
import type { Tone } from '@/shared/theme/tones';

import { Button, type ButtonProps } from './button';
import { IconTile } from './icon';
import { Text } from './text';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  text?: string;
  tone?: Tone;
  action?: ButtonProps;
};

/** Fills the free space of a screen that has nothing to list, or that failed to load. */
export function EmptyState({
  icon,
  title,
  text,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactNode {
  // Large text needs the icon's space to keep the action on a small screen.
  const { isLargeText } = useTheme();
  return (
    <View
      className={`grow items-center justify-center gap-5 ${isLargeText ? 'py-3' : 'px-5 py-8'}`}
    >
      <IconTile icon={icon} tone={tone} size={isLargeText ? 'row' : 'hero'} />
      <View className="items-center gap-2 self-stretch">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {!!text && (
          <Text color="mutedText" align="center">
            {text}
          </Text>
        )}
      </View>
      {action && (
        <View className={isLargeText ? 'self-stretch' : 'min-w-[70%] max-w-full'}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
