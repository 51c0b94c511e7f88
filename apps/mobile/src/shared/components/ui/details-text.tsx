import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { DETAIL_SEPARATOR } from '@/shared/format/text';
import { getTextStyle, useTheme } from '@/shared/theme/theme';

import { Text, type TextProps } from './text';

/** Shows the result of joinDetails. If the details wrap, they break at a separator, and no dot ends a line. */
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

  // The key forces a measurement: a phone sends no layout event for new text of the same size.
  return (
    <Text key={layoutKey} {...props} variant={variant} onLayout={countLines}>
      {breakDetails(text, lineCount)}
    </Text>
  );
}

/** On two lines only the last detail moves down. On more, each detail starts a line. */
function breakDetails(text: string, lineCount: number): string {
  const details = text.split(DETAIL_SEPARATOR);
  if (lineCount === 1 || details.length === 1) return text;
  if (lineCount > 2) return details.join('\n');
  return `${details.slice(0, -1).join(DETAIL_SEPARATOR)}\n${details.at(-1)}`;
}
