import type { Point } from '@weather/core/geo';
import type { PlaceMatch, Zone } from '@weather/core/schema';
import { nearestTown, zoneAt, zoneNamed, zoneNameAt } from '../geography';
import type { GeocodedPlace } from '../providers/open-meteo/geocoder';
import { countryName } from './countries';

export type FoundPlace = Omit<GeocodedPlace, 'id' | 'population'>;

function zoneOf(place: FoundPlace, now: number): Zone {
  try {
    return zoneNamed(place.timezone ?? zoneNameAt(place), now);
  } catch {
    // The geocoder can know a zone that is newer than this runtime.
    return zoneAt(place, now);
  }
}

export function toMatch(place: FoundPlace, language: string, now: number): PlaceMatch {
  const { name, latitude, longitude, countryCode, region } = place;
  const zone = zoneOf(place, now);
  const country = countryCode ? countryName(countryCode, language) : '';
  return { name, latitude, longitude, country, region, timezone: zone.name, zone };
}

/** Exactly this point, named after its nearest town, or by its coordinates where there is none. */
export function placeAt(point: Point, language: string, now: number): PlaceMatch {
  const unnamed = { name: `${point.latitude}, ${point.longitude}`, countryCode: null, region: null };
  return toMatch({ ...(nearestTown(point) ?? unnamed), ...point, timezone: null }, language, now);
}
