import { currentFromHours, endOf, hoursBetween, PAST_HOURS } from '@weather/core/forecast';
import type { Figure } from '@weather/core/math';
import type { Hour, Minute15 } from '@weather/core/schema';
import { HOUR_MS, toMs } from '@weather/core/time';

/** A quarter hour's amount. Whether it is snow is read from the forecast's hours. */
export type Quarter = Omit<Minute15, 'snow'>;

/** One provider's forecast for a point, in our own names and units. */
export interface ModelRun {
  elevationM: Figure;
  /** Past and future, in order. */
  hours: Hour[];
  quarters: Quarter[];
}

/** Cuts off the gaps past a model's horizon. Throws unless there is weather from `now` on. */
export function usableHours(hours: Hour[], now: number): Hour[] {
  const usable = hours.slice(0, hours.findLastIndex((hour) => hour.tempC !== null) + 1);
  const last = usable.at(-1);
  if (!last || endOf(last) <= now || !currentFromHours(usable, now))
    throw new Error('The forecast is empty.');
  return usable;
}

/** Puts an older run's hours in front, where the newer one starts too late to show all of today. */
export function withEarlierHours(run: ModelRun, older: ModelRun | undefined, now: number): ModelRun {
  const [first] = run.hours;
  if (!first || !older) return run;
  const start = toMs(first.time);
  const earlier = hoursBetween(older.hours, now - PAST_HOURS * HOUR_MS, start);
  // A hole in the middle of today would let part of its rain pass for the total.
  const last = earlier.at(-1);
  return last && endOf(last) === start ? { ...run, hours: [...earlier, ...run.hours] } : run;
}
