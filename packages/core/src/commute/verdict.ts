import type { Span } from '../advice';
import type { Trip } from '../device';
import type { WeatherNow } from '../forecast';
import { MINUTE_MS } from '../time';
import { CONCERN_WEIGHTS, fallingConcerns, hourlyConcerns, type TripConcern } from './concerns';

const WORST_FIRST = Object.keys(CONCERN_WEIGHTS) as TripConcern[];

/** Concerns of comfort, not of safety. */
export const WETTING: TripConcern[] = ['rain', 'maybeRain', 'maybeSnow'];

export const spanOf = (trip: Trip, from: number): Span => ({
  from,
  to: from + trip.lengthMinutes * MINUTE_MS,
});

/** Worst first. Null when the forecast cannot tell. */
export function concernsOf(weather: WeatherNow, trip: Trip, departAt: number): TripConcern[] | null {
  const span = spanOf(trip, departAt);
  const falling = fallingConcerns(weather, span);
  const found = [...hourlyConcerns(weather, span, trip.mode), ...(falling ?? [])];
  if (falling === null && found.length === 0) return null;
  const isImplied = (concern: TripConcern): boolean =>
    WETTING.includes(concern) &&
    found.some((other) => ['ice', 'thunder', 'heavyRain', 'snow'].includes(other));
  return WORST_FIRST.filter((concern) => found.includes(concern) && !isImplied(concern));
}
