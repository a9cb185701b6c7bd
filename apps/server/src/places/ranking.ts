import { duplicateKey } from '@weather/core/geo';
import type { GeocodedPlace } from '../providers/open-meteo/geocoder';
import { isWithin } from './areas';
import { fold } from './fold';
import { findTowns, type TownMatch } from './gazetteer';
import { NAME_KINDS, OWN_NAME, prominence } from './nameKinds';
import type { PlaceQuery } from './query';
import type { FoundPlace } from './toMatch';

/** Room for those that turn out to be duplicates. */
const SPARE_MATCHES = 5;

/** Codes such as NYC and GeoNames' own transliterations are in one case throughout, and are not names to show. */
const isProperName = (spelling: string): boolean =>
  /\p{Lu}.*\p{Ll}/u.test(spelling) || !/\p{Script=Latin}/u.test(spelling);

/** GeoNames' main names are English. In another language, a name that was typed in full is the one to show. */
function nameAsTyped({ town, spellings }: TownMatch, typed: string): string {
  if (fold(town.name) === fold(typed)) return town.name;
  const isTyped = (spelling: string): boolean => spelling.toLowerCase() === typed.toLowerCase();
  return spellings().find((spelling) => isTyped(spelling) && isProperName(spelling)) ?? town.name;
}

function scoreOf(place: GeocodedPlace, typed: string): number {
  const [name, key, { exact, prefix }] = [fold(place.name), fold(typed), NAME_KINDS[OWN_NAME]];
  return prominence(place.population) + (name === key ? exact : name.startsWith(key) ? prefix : 0);
}

/** The gazetteer's towns joined with the geocoder's places, best first, without duplicates. */
export function rankPlaces(
  { name, within }: PlaceQuery,
  geocoded: GeocodedPlace[],
  { language, count }: { language: string; count: number },
): FoundPlace[] {
  const found = new Map<number, { place: FoundPlace; score: number }>();
  for (const match of findTowns(name, within, count + SPARE_MATCHES)) {
    // Only the best match: lesser ones often list its name among their own, and would look the same.
    const shown = language !== 'en' && found.size === 0 ? nameAsTyped(match, name) : match.town.name;
    found.set(match.town.id, { place: { ...match.town, name: shown }, score: match.score });
  }
  for (const place of geocoded) {
    const same = found.get(place.id);
    if (same) same.place = { ...same.place, name: place.name, region: place.region ?? same.place.region };
    else if (!within || isWithin(place, within)) found.set(place.id, { place, score: scoreOf(place, name) });
  }
  const distinct = new Map<string, FoundPlace>();
  for (const { place } of [...found.values()].sort((a, b) => b.score - a.score)) {
    if (!distinct.has(duplicateKey(place))) distinct.set(duplicateKey(place), place);
  }
  return [...distinct.values()].slice(0, count);
}
