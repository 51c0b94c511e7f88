import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { hyphenateLongWords, joinRanges } from '@/shared/format/line-breaks';
import { type ColorName, getTextStyle, type TextVariant, useTheme } from '@/shared/theme/theme';

export type TextProps = Omit<NativeTextProps, 'style' | 'className'> & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isUnderlined?: boolean;
};

/** All text goes through this component; it takes tokens and no styles. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isUnderlined,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors, fontScale, isLargeText } = useTheme();

  function controlLineBreaks(child: ReactNode): ReactNode {
    if (typeof child !== 'string') return child;
    return joinRanges(isLargeText ? hyphenateLongWords(child) : child);
  }

  return (
    <NativeText
      {...props}
      // getTextStyle has already applied the system's text size.
      allowFontScaling={false}
      // With 'none', Android ignores soft hyphens.
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      style={[
        getTextStyle(variant, fontScale),
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        isUnderlined && { textDecorationLine: 'underline' },
      ]}
    >
      {Array.isArray(children) ? children.map(controlLineBreaks) : controlLineBreaks(children)}
    </NativeText>
  );
}
