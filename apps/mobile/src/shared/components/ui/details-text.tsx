import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { getTextStyle, useTheme } from '@/shared/theme/theme';

import { Text, type TextProps } from './text';

const SEPARATORS = /\s· /g;
const LAST_SEPARATOR = /\s· (?!.*\s· )/;

/** Details joined by middle dots. If they wrap, they break between details, and no dot ends a line. */
export function DetailsText({
  children: text,
  variant = 'label',
  ...props
}: TextProps & { children: string }): ReactNode {
  const { fontScale } = useTheme();
  const layoutKey = `${useWindowDimensions().width} ${fontScale} ${text}`;
  const [measured, setMeasured] = useState({ layoutKey, lineCount: 1 });
  const lineCount = measured.layoutKey === layoutKey ? measured.lineCount : 1;

  function countLines({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const count = Math.round(layout.height / getTextStyle(variant, fontScale).lineHeight);
    // The count only grows, so a changed break cannot cause a layout loop.
    if (count > lineCount) setMeasured({ layoutKey, lineCount: count });
  }

  return (
    <Text {...props} variant={variant} onLayout={countLines}>
      {lineCount > 1 ? text.replace(lineCount > 2 ? SEPARATORS : LAST_SEPARATOR, '\n') : text}
    </Text>
  );
}
