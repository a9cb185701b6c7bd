import type { Area } from '../src/places/areas';
import { fold } from '../src/places/fold';
import { INNER_WORD, NAME_KINDS, OTHER_NAME, OWN_NAME, prominence } from '../src/places/nameKinds';
import { type GeoName, readGeoNames } from './geonames';
import { writeAtlas, writePacked, writeStrings } from './output';

/** Each text that finds the town, with the best kind of name that gives it. */
function keysOf({ town, otherNames }: GeoName): Map<string, number> {
  const own = fold(town.name);
  const keys = new Map<string, number>();
  for (const { index } of own.matchAll(/ /g)) keys.set(own.slice(index + 1), INNER_WORD);
  for (const name of otherNames) keys.set(fold(name), OTHER_NAME);
  return keys.set(own, OWN_NAME);
}

/** The keys in order, each beside its town and kind, so that a prefix is one run of them. */
function packNames(entries: GeoName[]): void {
  const names = entries.flatMap((entry, town) =>
    Array.from(keysOf(entry), ([key, kind]) => ({ key, owner: town * NAME_KINDS.length + kind })),
  );
  names.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
  writeStrings(
    'names',
    names.map(({ key }) => key),
  );
  writePacked('names.owners', new Uint32Array(names.map(({ owner }) => owner)));
}

function packAreas(entries: GeoName[]): void {
  const areas: Area[] = [];
  const positions = new Map<string, number>();
  const townAreas = entries.map(({ town: { countryCode, region }, regionCode }) => {
    const code = `${countryCode}.${regionCode}`;
    if (!positions.has(code)) positions.set(code, areas.push({ countryCode, region, regionCode }) - 1);
    return positions.get(code) ?? 0;
  });
  writePacked('areas.json', JSON.stringify(areas));
  writePacked('towns.areas', new Uint16Array(townAreas));
}

export function pack(): void {
  const entries = readGeoNames();
  writeAtlas(
    'towns',
    entries.map(({ town }) => town),
  );
  writePacked('towns.prominence', new Float32Array(entries.map(({ town }) => prominence(town.population))));
  writeStrings(
    'spellings',
    entries.map(({ otherNames }) => otherNames.join()),
  );
  packNames(entries);
  packAreas(entries);
}
