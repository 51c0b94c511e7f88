import type { Meter, MeterType } from '@kalitka/api-types';

import { formatDecimal } from '@/shared/format/numbers';
import { i18n, type Language } from '@/shared/i18n/i18n';

const typeOrder: MeterType[] = [
  'electricity_day',
  'electricity_night',
  'electricity_single',
  'water',
];

export function formatUnit(type: MeterType, language: Language): string {
  return i18n.t(`meters.units.${type === 'water' ? 'water' : 'electricity'}`, { lng: language });
}

/** "1,534.5 kWh". */
export function formatQuantity(value: string, type: MeterType, language: Language): string {
  return `${formatDecimal(value, language)}\u00A0${formatUnit(type, language)}`;
}

/** A plot's meters: those in use first, and the day register before the night one. */
export function selectPlotMeters(meters: Meter[], plotId: string): Meter[] {
  return meters
    .filter((meter) => meter.plotId === plotId)
    .sort(
      (a, b) =>
        Number(a.archived) - Number(b.archived) ||
        typeOrder.indexOf(a.type) - typeOrder.indexOf(b.type),
    );
}
