import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { useTheme } from '@/shared/theme/theme';
import type { Tone } from '@/shared/theme/tones';

type ExplanationProps = { icon: LucideIcon; tone?: Tone; title: string; text: string };

/** A titled paragraph at reading size, for text that is too long for a Row. */
export function Explanation({ icon, tone, title, text }: ExplanationProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View className="flex-row gap-3.5 py-2">
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text color="mutedText">{text}</Text>
      </View>
    </View>
  );
}
