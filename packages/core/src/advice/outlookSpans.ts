import type { WeatherNow } from '../forecast';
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

/** Tomorrow from the morning on, once it is evening. */
export function tomorrowInView({ zone, now }: WeatherNow): Span | null {
  if (localHour(zone, now) < EVENING_FROM_HOUR) return null;
  const date = addDays(localDate(zone, now), 1);
  return { from: atLocalTime(zone, date, MORNING_FROM_HOUR * 60), to: dayBounds(zone, date).to };
}
