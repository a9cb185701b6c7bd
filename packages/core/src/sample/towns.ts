import { distanceKm, type Point } from '../geo';
import type { PlaceMatch, Tide } from '../schema';
import { zoneFromName } from '../time';

export type Shore = Pick<Tide, 'seawardBearingDeg' | 'sheltered'>;

export interface SampleTown extends Omit<PlaceMatch, 'zone'> {
  elevationM: number;
  /** Null inland. */
  shore: Shore | null;
}

/** Points this close to a town share its height, its shore and its storm. */
const TOWN_RADIUS_KM = 30;

const beach = (seawardBearingDeg: number): Shore => ({ seawardBearingDeg, sheltered: false });
const HARBOUR: Shore = { seawardBearingDeg: null, sheltered: true };

type Row = [string, string, string, number, number, number, string, Shore | null];

const town = ([
  name,
  region,
  country,
  latitude,
  longitude,
  elevationM,
  timezone,
  shore,
]: Row): SampleTown => ({
  name,
  region,
  country,
  latitude,
  longitude,
  elevationM,
  timezone,
  shore,
});

/** Always has a gale, heavy rain, thunder and an official warning. */
export const STORMY_TOWN = town([
  'Tórshavn',
  'Streymoy',
  'Faroe Islands',
  62.01,
  -6.77,
  20,
  'Atlantic/Faroe',
  beach(110),
]);

const ROWS: Row[] = [
  ['Berlin', 'Berlin', 'Germany', 52.52, 13.41, 40, 'Europe/Berlin', null],
  ['Bergen', 'Vestland', 'Norway', 60.39, 5.32, 15, 'Europe/Oslo', HARBOUR],
  ['Biarritz', 'Nouvelle-Aquitaine', 'France', 43.48, -1.56, 25, 'Europe/Paris', beach(305)],
  ['Cape Town', 'Western Cape', 'South Africa', -33.93, 18.42, 25, 'Africa/Johannesburg', beach(330)],
  ['Denver', 'Colorado', 'United States', 39.74, -104.98, 1609, 'America/Denver', null],
  ['London', 'England', 'United Kingdom', 51.51, -0.13, 20, 'Europe/London', null],
  ['Mumbai', 'Maharashtra', 'India', 19.07, 72.88, 10, 'Asia/Kolkata', beach(270)],
  ['New York', 'New York', 'United States', 40.71, -74.01, 10, 'America/New_York', HARBOUR],
  ['Singapore', 'Central', 'Singapore', 1.29, 103.85, 15, 'Asia/Singapore', HARBOUR],
  ['Sydney', 'New South Wales', 'Australia', -33.87, 151.21, 40, 'Australia/Sydney', beach(110)],
  ['Tokyo', 'Tokyo', 'Japan', 35.69, 139.69, 40, 'Asia/Tokyo', HARBOUR],
  ['Tromsø', 'Troms', 'Norway', 69.65, 18.96, 10, 'Europe/Oslo', HARBOUR],
  ['Zermatt', 'Valais', 'Switzerland', 46.02, 7.75, 1608, 'Europe/Zurich', null],
];
const TOWNS = [...ROWS.map(town), STORMY_TOWN];

/** The sample town that a point lies in, if any. */
export const nearestSampleTown = (point: Point): SampleTown | undefined =>
  TOWNS.find((candidate) => distanceKm(candidate, point) <= TOWN_RADIUS_KM);

const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ø/g, 'o');

/** The towns with a word that starts with the text, whatever its case and accents. */
export function searchSampleTowns(text: string, now: number): PlaceMatch[] {
  const start = ` ${fold(text.trim())}`;
  return TOWNS.filter(({ name }) => ` ${fold(name)}`.includes(start)).map(
    ({ name, region, country, latitude, longitude, timezone }) => ({
      name,
      region,
      country,
      latitude,
      longitude,
      timezone,
      zone: zoneFromName(timezone, now),
    }),
  );
}
