import { hourAt, type WeatherNow } from '../forecast';
import { round } from '../math';
import { HOUR_MS } from '../time';

/** Each band with the value at which it starts, in rising order. */
type Bands<Name> = readonly [readonly [Name, number], ...(readonly [Name, number])[]];

const bandIn = <Name>(bands: Bands<Name>, value: number): Name =>
  bands.reduce((found, band) => (value >= band[1] ? band : found))[0];

/** The World Health Organization's exposure categories. */
export const UV_BANDS = [
  ['low', 0],
  ['moderate', 3],
  ['high', 6],
  ['veryHigh', 8],
  ['extreme', 11],
] as const;
export type UvBand = (typeof UV_BANDS)[number][0];

/** The band of the whole number that is shown. */
export const uvBand = (uvIndex: number): UvBand => bandIn<UvBand>(UV_BANDS, round(uvIndex));

const HUMIDITY_BANDS = [
  ['dry', 0],
  ['moderate', 30],
  ['humid', 65],
  ['veryHumid', 85],
] as const;
export type HumidityBand = (typeof HUMIDITY_BANDS)[number][0];

export const humidityBand = (humidityPct: number): HumidityBand =>
  bandIn<HumidityBand>(HUMIDITY_BANDS, round(humidityPct));

/** How the air feels. The edges are about 50, 60 and 70 °F. */
const DEW_POINT_BANDS = [
  ['crisp', -Infinity],
  ['comfortable', 10],
  ['sticky', 16],
  ['oppressive', 21],
] as const;
export type DewPointBand = (typeof DEW_POINT_BANDS)[number][0];

export const dewPointBand = (dewPointC: number): DewPointBand =>
  bandIn<DewPointBand>(DEW_POINT_BANDS, round(dewPointC));

/** Beaufort forces 0, 1 to 3, 4 and 5, 6 and 7, 8 and 9, and 10 up, in m/s. */
const WIND_BANDS = [
  ['calm', 0],
  ['light', 0.3],
  ['breezy', 5.5],
  ['strong', 10.8],
  ['gale', 17.2],
  ['storm', 24.5],
] as const;
export type WindBand = (typeof WIND_BANDS)[number][0];

export const windBand = (windMs: number): WindBand => bandIn<WindBand>(WIND_BANDS, windMs);

export type PressureTrend = 'rising' | 'steady' | 'falling';

const TREND_SPAN_MS = 3 * HOUR_MS;
const STEADY_BELOW_HPA = 1;

/** Where the pressure goes in the next three hours, which every source can tell. */
export function pressureTrend({ hours, now }: WeatherNow): PressureTrend | null {
  const from = hourAt(hours, now);
  const to = hourAt(hours, now + TREND_SPAN_MS);
  if (from === to || from?.pressureHpa == null || to?.pressureHpa == null) return null;
  const change = round(to.pressureHpa - from.pressureHpa, 1);
  if (Math.abs(change) < STEADY_BELOW_HPA) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}
