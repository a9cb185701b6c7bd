import type { WeatherNow } from '../forecast';
import type { Zone } from '../schema';
import { addDays, atLocalTime, dayBounds, HOUR_MS, localDate, localHour } from '../time';
import type { Span } from './timeline';

const EVENING_FROM_HOUR = 19;
const MORNING_FROM_HOUR = 6;
const LEAST_SPAN_MS = 3 * HOUR_MS;

/** The rest of the place's day, and never under three hours. */
export const restOfDay = ({ zone, now }: WeatherNow): Span => ({
  from: now,
  to: Math.max(dayBounds(zone, localDate(zone, now)).to, now + LEAST_SPAN_MS),
});

/** A day from the morning on. */
export const daytimeOf = (zone: Zone, date: string): Span => ({
  from: atLocalTime(zone, date, MORNING_FROM_HOUR * 60),
  to: dayBounds(zone, date).to,
});

/** Tomorrow, once it is evening. */
export const tomorrowInView = ({ zone, now }: WeatherNow): Span | null =>
  localHour(zone, now) < EVENING_FROM_HOUR ? null : daytimeOf(zone, addDays(localDate(zone, now), 1));
