import type { Meter, MeterType } from '@kalitka/api-types';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { IconTile } from '@/shared/components/ui/icon';
import type { Tone } from '@/shared/theme/tones';

const typeTiles: Record<MeterType, { icon: LucideIcon; tone: Tone }> = {
  electricity_single: { icon: Zap, tone: 'warning' },
  electricity_day: { icon: Sun, tone: 'warning' },
  electricity_night: { icon: Moon, tone: 'info' },
  water: { icon: Droplet, tone: 'info' },
};

export function MeterTile({ meter }: { meter: Meter }): ReactNode {
  const { icon, tone } = typeTiles[meter.type];
  return <IconTile icon={icon} tone={meter.archived ? 'neutral' : tone} />;
}
