import { type AirNow, airNow, type PollenForecast, pollenOutlook } from '@weather/core/air';
import type { AqiScale, Place } from '@weather/core/device';
import type { Air, Zone } from '@weather/core/schema';
import { type Reading, useAir, useNow, useSettings, useZone } from '@/sync/hooks';

export interface AirReport {
  air: AirNow;
  pollen: PollenForecast[] | null;
  scale: AqiScale;
  zone: Zone;
  now: number;
}

/** A place's air and pollen on the user's scale. The report is null until there is data for this hour. */
export function useAirReport(place: Place): { reading: Reading<Air>; report: AirReport | null } {
  const reading = useAir(place);
  const { aqiScale: scale, allergens } = useSettings();
  const zone = useZone(place);
  const now = useNow();
  const air = reading.data && airNow(reading.data, scale, now);
  if (!reading.data || !air) return { reading, report: null };
  return {
    reading,
    report: { air, pollen: pollenOutlook(reading.data, zone, now, allergens), scale, zone, now },
  };
}
