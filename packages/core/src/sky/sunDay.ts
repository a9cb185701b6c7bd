import type { Point } from '../geo';
import { sumOf } from '../math';
import type { Zone } from '../schema';
import { addDays, atLocalTime, DAY_MS } from '../time';
import type { Span } from './crossings';
import { isDaylight, nightSpans, solarNoonNear, SUN_ALTITUDE_DEG, sunCrossings } from './sun';

/** One pass of the sun, from its lowest moment to the next. A time is null when it does not happen. */
export interface SunDay extends Span {
  solarNoon: number;
  /** Civil twilight begins. */
  dawn: number | null;
  sunrise: number | null;
  goldenHourEnd: number | null;
  goldenHourStart: number | null;
  /** May fall after midnight. */
  sunset: number | null;
  dusk: number | null;
  daylightMs: number;
  /** Set when the sun neither rises nor sets. */
  polar: 'up' | 'down' | null;
}

/**
 * The sun's times around a local date's noon. They are solved from its altitude, because suncalc's own assume
 * that a day has both a rise and a set, which the first and last days of the midnight sun do not.
 */
export function sunDay(point: Point, zone: Zone, date: string): SunDay {
  const solarNoon = solarNoonNear(point, atLocalTime(zone, date, 12 * 60));
  const span = { from: solarNoon - DAY_MS / 2, to: solarNoon + DAY_MS / 2 };
  const passes = (altitudeDeg: number): [up: number | null, down: number | null] => {
    const found = sunCrossings(point, span, altitudeDeg);
    return [
      found.find(({ rising }) => rising)?.time ?? null,
      found.find(({ rising }) => !rising)?.time ?? null,
    ];
  };
  const [dawn, dusk] = passes(SUN_ALTITUDE_DEG.civilTwilight);
  const [sunrise, sunset] = passes(SUN_ALTITUDE_DEG.horizon);
  const [goldenHourEnd, goldenHourStart] = passes(SUN_ALTITUDE_DEG.goldenHour);
  const nightMs = sumOf(nightSpans(point, span.from, span.to).map(({ from, to }) => to - from)) ?? 0;
  const side = isDaylight(point, solarNoon) ? 'up' : 'down';
  return {
    ...span,
    solarNoon,
    dawn,
    sunrise,
    goldenHourEnd,
    goldenHourStart,
    sunset,
    dusk,
    daylightMs: DAY_MS - nightMs,
    polar: sunrise === null && sunset === null ? side : null,
  };
}

/** How much longer a date's daylight is than the day before's. */
export const daylightChangeMs = (point: Point, zone: Zone, date: string): number =>
  sunDay(point, zone, date).daylightMs - sunDay(point, zone, addDays(date, -1)).daylightMs;
