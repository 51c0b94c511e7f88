import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui/text';
import { type ColorName, useTheme } from '@/shared/theme/theme';

type FigureProps = { label: string; detail?: string; value: string; color?: ColorName };

/** A labelled quantity. The quantity moves under the label at large text, or when both do not fit. */
export function Figure({ label, detail, value, color }: FigureProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View
      accessible
      className={isLargeText ? '' : 'flex-row flex-wrap items-center justify-between gap-x-3'}
    >
      <View className="max-w-full">
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="label" color="mutedText">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" color={color}>
        {value}
      </Text>
    </View>
  );
}
