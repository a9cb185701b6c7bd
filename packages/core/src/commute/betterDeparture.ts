import type { Span } from '../advice';
import { knownQuarters } from '../advice/conditionNow';
import type { Trip } from '../device';
import { hoursBetween, QUARTER_MS, type WeatherNow } from '../forecast';
import { sumOf } from '../math';
import { floorTo, HOUR_MS } from '../time';
import { CONCERN_WEIGHTS, fallingConcerns, hourlyConcerns, type TripConcern } from './concerns';
import { concernsOf, spanOf, WETTING } from './verdict';

export type BetterDeparture =
  /** From quarter-hour data. `by` holds when any earlier time stays dry too. */
  | { timing: 'by' | 'at' | 'wait'; time: number }
  /** From hourly data, which cannot tell finer than that. */
  | { timing: 'hourEarlier' | 'hourLater'; gain: 'drier' | 'safer' };

const MAX_SHIFT_MS = HOUR_MS;

/** Ordinary rain is no reason for a driver to change plans. */
const weigh = (concerns: TripConcern[], { mode }: Trip): number =>
  sumOf(
    concerns.map((concern) => (mode === 'drive' && WETTING.includes(concern) ? 0 : CONCERN_WEIGHTS[concern])),
  ) ?? 0;

/** The nearest quarter hour at which the nowcast has the whole way dry, and nothing else is worse. */
function dryQuarter(
  weather: WeatherNow,
  trip: Trip,
  departAt: number,
  planned: TripConcern[],
): BetterDeparture | null {
  const quarters = knownQuarters(weather.nowcast);
  const isCovered = ({ from, to }: Span): boolean =>
    quarters.filter((quarter) => quarter.from < to && quarter.to > from).length * QUARTER_MS >=
    to - floorTo(from, QUARTER_MS);
  const isDry = (span: Span): boolean => isCovered(span) && fallingConcerns(weather, span)?.length === 0;
  if (!isCovered({ from: departAt, to: departAt + 1 })) return null;

  const earliest = Math.max(weather.now, departAt - MAX_SHIFT_MS);
  const [time] = quarters
    .map(({ from }) => from)
    .filter((from) => from >= earliest && from <= departAt + MAX_SHIFT_MS && isDry(spanOf(trip, from)))
    .filter((from) => concernsOf(weather, trip, from)?.every((concern) => planned.includes(concern)))
    .sort((a, b) => Math.abs(a - departAt) - Math.abs(b - departAt));
  if (time === undefined) return null;
  if (time > departAt) return { timing: 'wait', time };
  return { timing: isDry({ from: earliest, to: time + 1 }) ? 'by' : 'at', time };
}

function betterHour(
  weather: WeatherNow,
  trip: Trip,
  departAt: number,
  planned: TripConcern[],
): BetterDeparture | null {
  const around = hoursBetween(
    weather.hours,
    departAt - MAX_SHIFT_MS,
    spanOf(trip, departAt + MAX_SHIFT_MS).to,
  );
  if (around.some((hour) => hour.spanHours !== undefined)) return null;

  const [best] = [departAt - MAX_SHIFT_MS, departAt + MAX_SHIFT_MS]
    .filter((time) => time >= weather.now && fallingConcerns(weather, spanOf(trip, time)) !== null)
    .map((time) => ({ time, concerns: concernsOf(weather, trip, time) ?? [] }))
    .filter(({ concerns }) => weigh(concerns, trip) < weigh(planned, trip))
    // Trading one danger for another is not advice.
    .filter(({ concerns }) =>
      concerns.every((concern) => planned.includes(concern) || WETTING.includes(concern)),
    )
    .sort((a, b) => weigh(a.concerns, trip) - weigh(b.concerns, trip));
  if (!best) return null;
  const isSafer = planned.some((concern) => !WETTING.includes(concern) && !best.concerns.includes(concern));
  return { timing: best.time < departAt ? 'hourEarlier' : 'hourLater', gain: isSafer ? 'safer' : 'drier' };
}

export function betterDeparture(
  weather: WeatherNow,
  trip: Trip,
  departAt: number,
  planned: TripConcern[],
): BetterDeparture | null {
  const byHour = betterHour(weather, trip, departAt, planned);
  // Dodging a shower must not read as dodging a danger that is known only by the hour.
  const isOnlyWet =
    planned.length > 0 && hourlyConcerns(weather, spanOf(trip, departAt), trip.mode).length === 0;
  return (isOnlyWet && weigh(planned, trip) > 0 && dryQuarter(weather, trip, departAt, planned)) || byHour;
}
