import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  return (
    <View className="grow items-center justify-center gap-5 px-2 py-8">
      <IconTile icon={icon} tone={tone} size="hero" />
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
        <View className="min-w-[66%] max-w-full">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
