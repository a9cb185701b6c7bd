import type { PlaceMatch } from '@weather/core/schema';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { geocode, type GeocodedPlace } from '../providers/open-meteo/geocoder';
import { nullIfUnavailable } from '../upstream';
import { fold } from './fold';
import { type PlaceQuery, readQuery } from './query';
import { rankPlaces } from './ranking';
import { toMatch } from './toMatch';

const GEOCODER_WAIT_MS = 500;

/** The geocoder matches two characters only as a whole name, which two Latin letters hardly ever are. */
const isWorthACall = (name: string): boolean => !/^[a-z]{0,2}$/.test(fold(name));

/** Null if the geocoder fails or is late. A late reply still fills the cache. */
async function askGeocoder(
  context: Context,
  { name, within }: PlaceQuery,
  language: string,
): Promise<GeocodedPlace[] | null> {
  if (context.settings.sample || !isWorthACall(name)) return [];
  // Its own narrowing takes only exact names, so it gets the country's code and the rest is done here.
  const [countryCode, another] = new Set(Array.from(within ?? [], (area) => area.countryCode));
  return Promise.race([
    geocode(context, { name, language, ...(countryCode && !another && { countryCode }) }).catch(
      nullIfUnavailable,
    ),
    sleep(GEOCODER_WAIT_MS, null, { ref: false }),
  ]);
}

/** Never fails for a provider: `complete` is false when the gazetteer had to answer alone. */
export async function searchPlaces(
  context: Context,
  text: string,
  options: { language: string; count: number },
): Promise<{ matches: PlaceMatch[]; complete: boolean }> {
  const query = readQuery(text, options.language);
  const geocoded = await askGeocoder(context, query, options.language);
  const places = rankPlaces(query, geocoded ?? [], options);
  return {
    matches: places.map((place) => toMatch(place, options.language, context.now)),
    complete: geocoded !== null,
  };
}

/** Loads the gazetteer and the names of areas, so that the first search does not wait for them. */
export function warmPlaces(): void {
  rankPlaces(readQuery('London, UK', 'en'), [], { language: 'en', count: 1 });
}
