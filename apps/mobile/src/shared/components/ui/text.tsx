import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, getTextStyle, type TextVariant, useTheme } from '@/shared/theme/theme';

export type TextProps = Omit<NativeTextProps, 'style' | 'className'> & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures in a column. */
  isTabular?: boolean;
  isUnderlined?: boolean;
};

/** All text goes through this component; it takes tokens and no styles. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isUnderlined,
  ...props
}: TextProps): ReactNode {
  const { colors, fontScale, isLargeText } = useTheme();
  return (
    <NativeText
      {...props}
      // getTextStyle has already applied the system's text size.
      allowFontScaling={false}
      // At large sizes a long Russian word can be wider than its line.
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      style={[
        getTextStyle(variant, fontScale),
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        isTabular && { fontVariant: ['tabular-nums'] },
        isUnderlined && { textDecorationLine: 'underline' },
      ]}
    />
  );
}
