import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui/text';
import type { ColorName } from '@/shared/theme/theme';

type FigureProps = { label: string; detail?: string; value: string; color?: ColorName };

/** A labelled quantity. The quantity moves under the label when the line is too short for both. */
export function Figure({ label, detail, value, color }: FigureProps): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="max-w-full">
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="label" color="mutedText">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" color={color} isTabular>
        {value}
      </Text>
    </View>
  );
}
