import type { Figure } from '../math';

const HEAT_INDEX_ABOVE_C = 27;
const HEAT_INDEX_FROM_HUMIDITY_PCT = 40;
const WIND_CHILL_UP_TO_C = 10;
const WIND_CHILL_ABOVE_MS = 1.3;

/** Rothfusz's regression (US National Weather Service, SR 90-23), which works in °F. */
export function heatIndexC(tempC: number, humidityPct: number): number {
  const t = tempC * 1.8 + 32;
  const h = humidityPct;
  const indexF =
    -42.379 +
    2.04901523 * t +
    10.14333127 * h -
    0.22475541 * t * h -
    0.00683783 * t * t -
    0.05481717 * h * h +
    0.00122874 * t * t * h +
    0.00085282 * t * h * h -
    0.00000199 * t * t * h * h;
  return (indexF - 32) / 1.8;
}

/** The North American wind chill index of 2001. */
export function windChillC(tempC: number, windMs: number): number {
  const wind = (windMs * 3.6) ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * wind + 0.3965 * tempC * wind;
}

/** Null when the rule needs a figure that is missing. */
export function feelsLikeC({
  tempC,
  humidityPct,
  windMs,
}: Record<'tempC' | 'humidityPct' | 'windMs', Figure>): Figure {
  if (tempC === null) return null;
  if (tempC > HEAT_INDEX_ABOVE_C) {
    if (humidityPct === null) return null;
    return humidityPct >= HEAT_INDEX_FROM_HUMIDITY_PCT ? heatIndexC(tempC, humidityPct) : tempC;
  }
  if (tempC > WIND_CHILL_UP_TO_C) return tempC;
  if (windMs === null) return null;
  return windMs > WIND_CHILL_ABOVE_MS ? windChillC(tempC, windMs) : tempC;
}
