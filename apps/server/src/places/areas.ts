import { LRUCache } from 'lru-cache';
import { lazy, readJson } from '../packed';
import { COUNTRY_NICKNAMES, REGION_ABBREVIATIONS } from './abbreviations';
import { countryName } from './countries';
import { fold } from './fold';

/** A country's region, or the part of a country that has none. */
export interface Area {
  countryCode: string;
  region: string | null;
  regionCode: string;
}

/** Names are compared without spaces, so that "D.C." is "DC". */
const squeeze = (name: string): string => fold(name).replaceAll(' ', '');

export const areas = lazy(() => readJson<Area[]>('areas.json'));

const regionNames = lazy(() =>
  areas().map(({ region, regionCode }) =>
    region
      ? [region, /^[A-Z]+$/.test(regionCode) ? regionCode : '', REGION_ABBREVIATIONS[region] ?? ''].map(
          squeeze,
        )
      : [],
  ),
);

const countryNames = new LRUCache<string, Map<string, string[]>>({
  max: 50,
  memoMethod: (language) =>
    new Map(
      [...new Set(areas().map(({ countryCode }) => countryCode))].map((code) => [
        code,
        [code, countryName(code, 'en'), countryName(code, language), ...(COUNTRY_NICKNAMES[code] ?? [])].map(
          squeeze,
        ),
      ]),
    ),
});

/** The areas whose region or country has this name or, while it is still being typed, starts with it. */
export function areasNamed(text: string, language: string): Area[] {
  const wanted = squeeze(text);
  if (!wanted) return [];
  const [regions, countries] = [regionNames(), countryNames.memo(language)];
  const where = (matches: (name: string) => boolean): Area[] =>
    areas().filter(
      ({ countryCode }, index) => regions[index]?.some(matches) || countries.get(countryCode)?.some(matches),
    );
  const exact = where((name) => name === wanted);
  return exact.length > 0 ? exact : where((name) => name.startsWith(wanted));
}

/** For a place that is not in the gazetteer. Its region's name may be translated, and then only its country tells. */
export function isWithin(
  place: { countryCode: string | null; region: string | null },
  within: Set<Area>,
): boolean {
  const inCountry = areas().filter(({ countryCode }) => countryCode === place.countryCode);
  const area = inCountry.find(({ region }) => region === place.region);
  return area ? within.has(area) : inCountry.length > 0 && inCountry.every((each) => within.has(each));
}
