import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { getTextStyle, useTheme } from '@/shared/theme/theme';

import { Text, type TextProps } from './text';

const LAST_SEPARATOR = /\s· (?!.*\s· )/;

/** Details joined by middle dots. If they wrap, the last one takes a line of its own, without its dot. */
export function DetailsText({
  children: text,
  variant = 'label',
  ...props
}: TextProps & { children: string }): ReactNode {
  const { fontScale } = useTheme();
  const layoutKey = `${useWindowDimensions().width} ${fontScale} ${text}`;
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string>();

  function detectWrapping({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const lineCount = Math.round(layout.height / getTextStyle(variant, fontScale).lineHeight);
    if (lineCount > 1) setWrappedLayoutKey(layoutKey);
  }

  return (
    <Text {...props} variant={variant} onLayout={detectWrapping}>
      {wrappedLayoutKey === layoutKey ? text.replace(LAST_SEPARATOR, '\n') : text}
    </Text>
  );
}
