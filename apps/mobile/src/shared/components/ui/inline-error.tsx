import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/lib/use-announcement';
import { getTextStyle, useTheme } from '@/shared/theme/theme';

import { Icon } from './icon';
import { Text } from './text';

/** An error without a fill: under a field, or above a button that a filled notice would resemble. */
export function InlineError({ message }: { message: string }): ReactNode {
  const { lineHeight } = getTextStyle('label', useTheme().fontScale);
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5 px-1">
      <View className="justify-center" style={{ height: lineHeight }}>
        <Icon icon={CircleAlert} color="danger" size="small" />
      </View>
      <Text variant="label" color="danger" role="alert">
        {message}
      </Text>
    </View>
  );
}
