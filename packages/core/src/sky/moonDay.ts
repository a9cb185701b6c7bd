import { getMoonPosition } from 'suncalc';
import type { Point } from '../geo';
import { toDegrees } from '../math';
import type { Zone } from '../schema';
import { dayBounds, MINUTE_MS } from '../time';
import { type Crossing, crossings, knotsOver } from './crossings';
import { SUNCALC_REFRACTION_DEG } from './sun';

const MOON_RADIUS_KM = 1737.4;
/** The US Naval Observatory's 34 minutes of arc. */
const HORIZON_REFRACTION_DEG = 34 / 60;
const SCAN_STEP_MS = 20 * MINUTE_MS;

export interface MoonDay {
  /** Rises and sets in order. About once a month a day lacks one, and in the far north it can have two. */
  events: Crossing[];
  /** Set when the moon neither rises nor sets. */
  polar: 'up' | 'down' | null;
}

/** The moon's upper edge on a local date. suncalc's own times are for UTC days, with one rise and set at most. */
export function moonDay({ latitude, longitude }: Point, zone: Zone, date: string): MoonDay {
  const upperEdgeDeg = (ms: number): number => {
    const { altitude, distance } = getMoonPosition(new Date(ms), latitude, longitude);
    return altitude - SUNCALC_REFRACTION_DEG + HORIZON_REFRACTION_DEG + toDegrees(MOON_RADIUS_KM / distance);
  };
  const day = dayBounds(zone, date);
  const events = crossings(upperEdgeDeg, knotsOver(day, SCAN_STEP_MS));
  const side = upperEdgeDeg(day.from) > 0 ? 'up' : 'down';
  return { events, polar: events.length === 0 ? side : null };
}
