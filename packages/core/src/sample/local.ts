import type { Point } from '../geo';
import type { Forecast, Tide } from '../schema';
import { fixedZone, zoneFromName } from '../time';
import { sampleForecast } from './forecast';
import { sampleTide } from './sea';
import { nearestSampleTown } from './towns';

/** For use with no map: away from the sample towns, the clock follows the longitude. */
export function localSampleForecast(point: Point, now: number): Forecast {
  const town = nearestSampleTown(point);
  const zone = town ? zoneFromName(town.timezone, now) : fixedZone(Math.round(point.longitude / 15) * 60);
  return sampleForecast(point, { zone, nearestTown: town?.name ?? null }, now);
}

/** For use with no map: only the coastal sample towns have a sea. */
export function localSampleTide(point: Point, now: number): Tide | null {
  const shore = nearestSampleTown(point)?.shore;
  return shore ? sampleTide(point, now, shore) : null;
}
