import type { Trip } from '../device';
import type { Zone } from '../schema';
import { addDays, atLocalTime, HOUR_MS, localDate, weekdayOf } from '../time';

/** Long enough that the morning's trip shows the evening before. */
const TRIP_NOTICE_MS = 14 * HOUR_MS;

/** When a trip next leaves, if that is soon enough to show. */
export function nextDeparture(trip: Trip, zone: Zone, now: number): number | undefined {
  const today = localDate(zone, now);
  return [today, addDays(today, 1)]
    .filter((date) => trip.weekdays.includes(weekdayOf(date)))
    .map((date) => atLocalTime(zone, date, trip.minuteOfDay))
    .find((departAt) => departAt >= now && departAt - now <= TRIP_NOTICE_MS);
}
