import type { AqiScale } from '../device';
import { type Figure, lerp, maxOf, round } from '../math';
import { type AirHour, type Pollutant, POLLUTANTS } from '../schema';
import { INDEX_CURVES } from './breakpoints';

/** In µg/m³. */
export type Concentrations = Record<Pollutant, Figure>;

/** One pollutant's index, unrounded. Past the table's end its last slope goes on. Null for CO in Europe. */
export function pollutantIndex(pollutant: Pollutant, ugM3: Figure, scale: AqiScale): Figure {
  const curve = INDEX_CURVES[scale][pollutant];
  if (!curve || ugM3 === null) return null;
  const value = curve.convert(Math.max(0, ugM3));
  const upper = 1 + curve.points.slice(1, -1).filter(([concentration]) => concentration < value).length;
  const [low, high] = curve.points.slice(upper - 1);
  return low && high ? lerp(low[1], high[1], (value - low[0]) / (high[0] - low[0])) : null;
}

/** The worst pollutant's index, as a whole number. */
export function indexFromPollutants(values: Concentrations, scale: AqiScale): Figure {
  const worst = maxOf(POLLUTANTS.map((pollutant) => pollutantIndex(pollutant, values[pollutant], scale)));
  return worst === null ? null : round(worst);
}

/** The index of this hour's air alone. The reported European index is that already; the US one is an average. */
export const hourlyIndex = (hour: AirHour, scale: AqiScale): Figure =>
  scale === 'eu'
    ? (hour.aqiEu ?? indexFromPollutants(hour, 'eu'))
    : (indexFromPollutants(hour, 'us') ?? hour.aqiUs);

/** The pollutant that stands highest on the scale in these values. */
export function leadingPollutant(values: Concentrations, scale: AqiScale): Pollutant | null {
  const indices = POLLUTANTS.map((pollutant) => pollutantIndex(pollutant, values[pollutant], scale));
  const worst = maxOf(indices);
  return worst ? (POLLUTANTS[indices.indexOf(worst)] ?? null) : null;
}
