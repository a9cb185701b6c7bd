import lookUpZone from '@photostructure/tz-lookup';
import type { Point } from '@weather/core/geo';
import type { Zone } from '@weather/core/schema';
import { DAY_MS, floorTo, zoneFromName } from '@weather/core/time';
import { towns } from './towns';

/** The zone map is coarse along borders, so a town this close decides. */
const TOWN_REACH_KM = 5;

const known = new Map<string, { day: number; zone: Zone }>();

/** A zone's offsets, worked out once a day. Throws a RangeError for a name that the runtime lacks. */
export function zoneNamed(name: string, now: number): Zone {
  const day = floorTo(now, DAY_MS);
  const kept = known.get(name);
  if (kept?.day === day) return kept.zone;
  const zone = zoneFromName(name, day);
  known.set(name, { day, zone });
  return zone;
}

/** The IANA name of the time zone of any point on Earth. */
export function zoneNameAt(point: Point): string {
  const [town] = towns().near(point, TOWN_REACH_KM, 1);
  return town?.timezone ?? lookUpZone(point.latitude, point.longitude);
}

export const zoneAt = (point: Point, now: number): Zone => zoneNamed(zoneNameAt(point), now);
