import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/shared/theme/theme';

const logoSizes = { header: 36, hero: 88 };

export function Logo({ size }: { size: keyof typeof logoSizes }): ReactNode {
  const { brand, brandSun, onBrand } = fixedColors;
  return (
    <View aria-hidden>
      <Svg width={logoSizes[size]} height={logoSizes[size]} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={27} fill={brand} />
        <Circle cx={71} cy={25} r={7} fill={brandSun} />
        <Path
          d="M25 74V40l5-6 5 6v34zM43 74V31l5-6 5 6v43zM61 74V45l5-6 5 6v29z"
          fill={onBrand}
          stroke={onBrand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d="M19 50h58M19 65h58" stroke={onBrand} strokeWidth={4.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
