import { type ReactNode, useState } from 'react';
import { Text as NativeText, View } from 'react-native';

import { formatMoney } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';
import { type ColorName, typography, useTheme } from '@/shared/theme/theme';

import { Text } from './text';

const KOPECK_SUFFIX_LENGTH = '.00 ₽'.length;
const KOPECK_SIZE_RATIO = 0.62;
/** Average width of Onest's bold digits and separators, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

type LargeAmountProps = {
  amountKop: number;
  color?: ColorName;
  kopeckColor?: ColorName;
  align?: 'left' | 'center';
};

/** The one large sum of a money screen. It shrinks to fit its line and is never cut off. */
export function LargeAmount({
  amountKop,
  color = 'text',
  kopeckColor = 'mutedText',
  align,
}: LargeAmountProps): ReactNode {
  const { language } = useLocale();
  const { colors, fontScale } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const text = formatMoney(amountKop, language);
  const roubles = text.slice(0, -KOPECK_SUFFIX_LENGTH);
  const { font, size, lineHeight, maxScale } = typography.amount;
  const textWidth =
    (roubles.length + KOPECK_SUFFIX_LENGTH * KOPECK_SIZE_RATIO) * CHARACTER_WIDTH_RATIO * size;
  const scale = Math.min(fontScale, maxScale, availableWidth / textWidth);
  return (
    <View
      className="self-stretch"
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width || Infinity)}
    >
      <NativeText
        allowFontScaling={false}
        style={{
          fontFamily: font,
          fontSize: size * scale,
          lineHeight: lineHeight * scale,
          color: colors[color],
          textAlign: align,
        }}
      >
        {roubles}
        <NativeText
          style={{ fontSize: size * scale * KOPECK_SIZE_RATIO, color: colors[kopeckColor] }}
        >
          {text.slice(-KOPECK_SUFFIX_LENGTH)}
        </NativeText>
      </NativeText>
    </View>
  );
}

/** A sum in a column. */
export function Amount({ amountKop, color }: { amountKop: number; color?: ColorName }): ReactNode {
  const { language } = useLocale();
  return (
    <Text variant="bodyStrong" color={color}>
      {formatMoney(amountKop, language)}
    </Text>
  );
}
