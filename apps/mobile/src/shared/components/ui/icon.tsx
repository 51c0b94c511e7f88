import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from '@/shared/theme/theme';
import { type Tone, toneStyles } from '@/shared/theme/tones';

const iconSizes = { small: 18, medium: 22, large: 26, hero: 44 };

type IconProps = { icon: LucideIcon; color?: ColorName; size?: keyof typeof iconSizes };

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 'medium' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={iconSizes[size]}
        strokeWidth={size === 'hero' ? 1.75 : 2}
      />
    </View>
  );
}

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: 'row' | 'hero' };

export function IconTile({ icon, tone = 'neutral', size = 'row' }: IconTileProps): ReactNode {
  const { fillClassName, color } = toneStyles[tone];
  const sizeClassName = size === 'hero' ? 'h-24 w-24 rounded-card' : 'h-tile w-tile rounded-tile';
  return (
    <View className={`items-center justify-center ${sizeClassName} ${fillClassName}`}>
      <Icon
        icon={icon}
        color={tone === 'neutral' ? 'text' : color}
        size={size === 'hero' ? 'hero' : 'medium'}
      />
    </View>
  );
}
