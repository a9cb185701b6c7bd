import { getPosition, getTimes } from 'suncalc';
import type { Point } from '../geo';
import { toRadians } from '../math';
import { DAY_MS } from '../time';
import { type Crossing, crossings, knotsOver, type Span, spansAbove } from './crossings';

/** Altitudes of the sun's centre. Rise and set and civil twilight are the US Naval Observatory's. */
export const SUN_ALTITUDE_DEG = { goldenHour: 6, horizon: -0.8333, civilTwilight: -6 } as const;

/** What suncalc adds for refraction at the horizon and anywhere below it. */
export const SUNCALC_REFRACTION_DEG = 0.484;

/** The true altitude of the sun's centre, as almanacs use it: suncalc's, less refraction by Bennett's formula. */
export function sunAltitudeDeg({ latitude, longitude }: Point, ms: number): number {
  const { altitude } = getPosition(new Date(ms), latitude, longitude);
  if (altitude <= SUNCALC_REFRACTION_DEG) return altitude - SUNCALC_REFRACTION_DEG;
  return altitude - 1 / 60 / Math.tan(toRadians(altitude + 7.31 / (altitude + 4.4)));
}

/** Between sunrise and sunset, the midnight sun included. */
export const isDaylight = (point: Point, ms: number): boolean =>
  sunAltitudeDeg(point, ms) > SUN_ALTITUDE_DEG.horizon;

/** The sun's highest moment nearest to a time. */
export const solarNoonNear = ({ latitude, longitude }: Point, ms: number): number =>
  getTimes(new Date(ms), latitude, longitude).solarNoon.getTime();

// The sun only climbs or only sinks between its highest and lowest moments.
const sunKnots = (point: Point, span: Span): number[] =>
  knotsOver(span, DAY_MS / 2, solarNoonNear(point, span.from));

/** Each time in a span that the sun passes an altitude. */
export const sunCrossings = (point: Point, span: Span, altitudeDeg: number): Crossing[] =>
  crossings((ms) => sunAltitudeDeg(point, ms) - altitudeDeg, sunKnots(point, span));

/** The stretches from sunset to sunrise, cut to the time from `from` up to `to`. */
export const nightSpans = (point: Point, from: number, to: number): Span[] =>
  spansAbove((ms) => SUN_ALTITUDE_DEG.horizon - sunAltitudeDeg(point, ms), sunKnots(point, { from, to }));

/** The next sunrise (`rising`) or sunset. The longest polar day, at the North Pole, is under 200 days. */
export function nextSunEvent(point: Point, now: number): Crossing | undefined {
  for (let from = now; from < now + 200 * DAY_MS; from += 2 * DAY_MS) {
    const [next] = sunCrossings(point, { from, to: from + 2 * DAY_MS }, SUN_ALTITUDE_DEG.horizon);
    if (next) return next;
  }
  return undefined;
}
