import { conditionNow } from '@weather/core/advice';
import { hourAt, hoursBetween, type WeatherNow } from '@weather/core/forecast';
import type { Point } from '@weather/core/geo';
import type { Hour } from '@weather/core/schema';
import { isDaylight } from '@weather/core/sky';
import { HOUR_MS, toMs } from '@weather/core/time';

const HOURS_AHEAD = 48;

/** All known hours, with the sky of the one under way as the character shows it. */
export function shownHours(weather: WeatherNow): Hour[] {
  const present = hourAt(weather.hours, weather.now);
  const conditionCode = conditionNow(weather);
  return [
    ...weather.pastHours,
    ...weather.hours.map((hour) => (hour === present ? { ...hour, conditionCode } : hour)),
  ];
}

export const nextTwoDays = (weather: WeatherNow): Hour[] =>
  hoursBetween(shownHours(weather), weather.now, weather.now + HOURS_AHEAD * HOUR_MS);

/** Whether the sun is up in the middle of an entry. */
export const isDayIn = (point: Point, { time, spanHours = 1 }: Hour): boolean =>
  isDaylight(point, toMs(time) + (spanHours * HOUR_MS) / 2);
