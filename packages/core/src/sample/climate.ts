import type { Point } from '../geo';
import { lerp, wrapDegrees } from '../math';
import { DAY_MS, HOUR_MS } from '../time';

const YEAR_DAYS = 365.2425;
const COLDEST_DAY_NORTH = 20;
const COOLING_C_PER_KM = 4;

/** For every ten degrees from the equator to the pole. */
const MEAN_C = [27, 27, 25, 20, 14, 9, 4, -1, -12, -22];
const SEASON_SWING_C = [0.5, 1.5, 4, 8, 11, 11, 10, 9, 12, 15];
const STORMINESS = [0.25, 0.3, 0.35, 0.55, 0.8, 1, 1, 1, 0.8, 0.7];

function byLatitude(table: number[], latitude: number): number {
  const position = Math.abs(latitude) / 10;
  const at = (index: number): number => table[index] ?? 0;
  return lerp(at(Math.floor(position)), at(Math.ceil(position)), position % 1);
}

/** 1 at the centre, falling to about a third at `width` from it. */
export const bell = (value: number, centre: number, width: number): number =>
  Math.exp(-(((value - centre) / width) ** 2));

export const dayOfYear = (ms: number): number => (ms / DAY_MS) % YEAR_DAYS;

/** The time of day by the sun, from 0 up to 24. */
export const solarHour = ({ longitude }: Point, ms: number): number =>
  wrapDegrees((ms / HOUR_MS) * 15 + longitude) / 15;

/** How strongly fronts and gales mark a latitude, up to 1. */
export const storminess = ({ latitude }: Point): number => byLatitude(STORMINESS, latitude);

/** The usual mean temperature of the day. */
export function normalTempC(point: Point, elevationM: number, ms: number): number {
  const { latitude, longitude } = point;
  const atlanticMildness = bell(latitude, 62, 15) * bell(longitude, -5, 32);
  // The southern hemisphere is mostly sea: its seasons are reversed and gentler.
  const hemisphere = latitude < 0 ? -0.6 : 1;
  const winter = hemisphere * Math.cos((2 * Math.PI * (dayOfYear(ms) - COLDEST_DAY_NORTH)) / YEAR_DAYS);
  return (
    byLatitude(MEAN_C, latitude) +
    4.5 * atlanticMildness -
    winter * byLatitude(SEASON_SWING_C, latitude) * (1 - 0.5 * atlanticMildness) -
    (COOLING_C_PER_KM * elevationM) / 1000
  );
}
