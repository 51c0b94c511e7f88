import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { fixedColors } from '@/shared/theme/theme';

const PICKETS = [
  { x: 268, top: 84 },
  { x: 282, top: 79 },
  { x: 296, top: 74 },
  { x: 310, top: 79 },
  { x: 324, top: 84 },
];
const FENCE_PATH = PICKETS.map(({ x, top }) => `M${x} 114V${top + 5}l4-5 4 5V114z`).join('');

/** Hills behind the debt. The sun and the fence appear only where the text leaves room. */
export function DebtCardScenery({ hasDetails }: { hasDetails: boolean }): ReactNode {
  const { brandHill, brandMeadow, brandFence, brandSun } = fixedColors;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 350 204" preserveAspectRatio="xMaxYMax meet">
        <Path d="M130 204C170 100 270 62 350 70V204z" fill={brandHill} />
        <Path d="M24 204C130 140 240 102 350 106V204z" fill={brandMeadow} />
        {hasDetails && (
          <>
            <Circle cx={306} cy={40} r={17} fill={brandSun} />
            <Path d={FENCE_PATH} fill={brandFence} />
            <Path
              d="M263 94h74M263 106h74"
              stroke={brandFence}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </>
        )}
      </Svg>
    </View>
  );
}
