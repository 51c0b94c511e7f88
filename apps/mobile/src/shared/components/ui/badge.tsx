import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, toneStyles } from '@/shared/theme/tones';

import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

/** Stretches in a column; wrap it in a row or an aligned parent. */
export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { fillClassName, color } = toneStyles[tone];
  return (
    <View className={`max-w-full rounded-tile px-2.5 py-0.5 ${fillClassName}`}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="tab" color="onPrimary">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
