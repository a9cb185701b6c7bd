import type { Trip } from '../device';
import { currentFromHours, type WeatherNow } from '../forecast';
import type { Point } from '../geo';
import type { Figure } from '../math';
import { isDaylight } from '../sky';
import { type BetterDeparture, betterDeparture } from './betterDeparture';
import type { TripConcern } from './concerns';
import { concernsOf, spanOf } from './verdict';

export interface TripOutlook {
  /** Worst first. Null when the forecast cannot tell. */
  concerns: TripConcern[] | null;
  /** Some of the way is between sunset and sunrise. */
  dark: boolean;
  tempC: Figure;
  better: BetterDeparture | null;
}

/** The verdict on a trip that leaves at `departAt`, and a better time within an hour of it if there is one. */
export function tripOutlook(weather: WeatherNow, point: Point, trip: Trip, departAt: number): TripOutlook {
  const concerns = concernsOf(weather, trip, departAt);
  const { from, to } = spanOf(trip, departAt);
  return {
    concerns,
    dark: [from, to].some((time) => !isDaylight(point, time)),
    tempC: currentFromHours(weather.hours, departAt)?.tempC ?? null,
    better: concerns && betterDeparture(weather, trip, departAt, concerns),
  };
}
