import type { AirOutlook } from '@weather/core/advice';
import type { Place } from '@weather/core/device';
import { useAir, useSettings } from '@/sync/hooks';

/** The air as the decision line reads it, once it has loaded. */
export function useAirOutlook(place: Place): AirOutlook | null {
  const { data } = useAir(place);
  const { aqiScale } = useSettings();
  return data && { hours: data.hours, scale: aqiScale };
}
