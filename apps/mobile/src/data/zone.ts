import type { Place } from '@weather/core/device';
import type { Forecast, Zone } from '@weather/core/schema';
import { fixedZone, zoneFromName } from '@weather/core/time';

/** The newest offsets at hand. Only a backend that sends none leaves it to the phone's own zone list. */
export function zoneOf(place: Place, forecast?: Forecast): Zone {
  try {
    return forecast?.zone ?? place.zone ?? zoneFromName(place.timezone, Date.now());
  } catch {
    return fixedZone(Math.round(place.longitude / 15) * 60);
  }
}
