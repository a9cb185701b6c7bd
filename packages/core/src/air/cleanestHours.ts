import type { AqiScale } from '../device';
import { known, meanOf } from '../math';
import type { AirHour, Zone } from '../schema';
import { HOUR_MS, localHour, toMs } from '../time';
import { AQI_BAND_TOPS, type AqiBand, aqiBand } from './bands';
import { hourlyIndex } from './pollutants';

const WINDOW_HOURS = 3;
/** Nobody plans a walk for 03:00. */
const WAKING = { fromHour: 6, toHour: 22 };
/** Windows closer than a quarter of the first band are alike, within what a model can tell. */
const STEADY_SHARE_OF_BAND = 0.25;

export type CleanestHours =
  | { kind: 'steady' }
  /** `band` is that of the window's worst hour. */
  | { kind: 'window'; from: number; to: number; band: AqiBand };

/** The three waking hours with the lowest hourly index, the earliest of equals. Null with no whole window. */
export function cleanestHours(hours: readonly AirHour[], scale: AqiScale, zone: Zone): CleanestHours | null {
  const windows = hours.flatMap((first, start) => {
    const from = toMs(first.time);
    const to = from + WINDOW_HOURS * HOUR_MS;
    const inside = hours.slice(start).filter(({ time }) => toMs(time) < to);
    const indices = known(inside.map((hour) => hourlyIndex(hour, scale)));
    const startHour = localHour(zone, from);
    const waking = startHour >= WAKING.fromHour && startHour + WINDOW_HOURS <= WAKING.toHour;
    if (!waking || indices.length < WINDOW_HOURS) return [];
    return [{ from, to, mean: meanOf(indices) ?? 0, band: aqiBand(Math.max(...indices), scale) }];
  });
  windows.sort((a, b) => a.mean - b.mean || a.from - b.from);
  const [best, worst] = [windows[0], windows.at(-1)];
  if (!best || !worst) return null;
  if (worst.mean - best.mean < AQI_BAND_TOPS[scale][0] * STEADY_SHARE_OF_BAND) return { kind: 'steady' };
  return { kind: 'window', from: best.from, to: best.to, band: best.band };
}
