import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTextStyle, useTheme } from '@/shared/theme/theme';
import { type Tone, toneStyles } from '@/shared/theme/tones';

import { Text } from './text';

const MAX_SHOWN_COUNT = 99;
const MIN_DIAMETER = 20;

/** Stretches in a column; wrap it in a row or an aligned parent. */
export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { fillClassName, color } = toneStyles[tone];
  return (
    <View className={`max-w-full rounded-tile px-2.5 py-0.5 ${fillClassName}`}>
      <Text variant="badge" color={color} align="center">
        {label}
      </Text>
    </View>
  );
}

type CountBadgeProps = {
  count: number;
  /** `tab` stays small at large text, to fit the tab bar. */
  variant?: 'badge' | 'tab';
};

export function CountBadge({ count, variant = 'badge' }: CountBadgeProps): ReactNode {
  const { lineHeight } = getTextStyle(variant, useTheme().fontScale);
  return (
    <View
      className="min-h-5 items-center justify-center rounded-full bg-primary px-1.5"
      style={{ minWidth: Math.max(lineHeight, MIN_DIAMETER) }}
    >
      <Text variant={variant} color="onPrimary">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
