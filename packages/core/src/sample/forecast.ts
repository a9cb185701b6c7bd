import { composeForecast, FORECAST_DAYS, NOWCAST_QUARTERS, PAST_HOURS, QUARTER_MS } from '../forecast';
import type { Point } from '../geo';
import { round } from '../math';
import type { Forecast, Hour, Minute15, Zone } from '../schema';
import { floorTo, HOUR_MS, toInstant, toMs } from '../time';
import { type Site, siteAt } from './atmosphere';
import { sampleHours } from './hours';

const QUARTERS = [0, 1, 2, 3];

/** Shares an hour's total unevenly between its quarters. */
function quartersOf(site: Site, hour: Hour): Minute15[] {
  const startOf = (quarter: number): number => toMs(hour.time) + quarter * QUARTER_MS;
  const weightOf = (quarter: number): number => 1.5 + site.noise('quarter', startOf(quarter));
  const total = QUARTERS.reduce((sum, quarter) => sum + weightOf(quarter), 0);
  return QUARTERS.map((quarter) => ({
    time: toInstant(startOf(quarter)),
    precipMm: round(((hour.precipMm ?? 0) * weightOf(quarter)) / total, 2),
    snow: hour.snow,
  }));
}

/** Made-up but believable weather. An hour has the same weather whenever it is asked for. */
export function sampleForecast(
  point: Point,
  place: { zone: Zone; nearestTown: string | null },
  now: number,
): Forecast {
  const site = siteAt(point);
  const from = floorTo(now, HOUR_MS) - PAST_HOURS * HOUR_MS;
  // Two more hours allow for a clock change and a half-hour zone.
  const hours = sampleHours(site, from, PAST_HOURS + FORECAST_DAYS * 24 + 2);
  const nowcast = hours
    .slice(PAST_HOURS, PAST_HOURS + NOWCAST_QUARTERS / QUARTERS.length + 1)
    .flatMap((hour) => quartersOf(site, hour));
  const { zone, nearestTown } = place;
  const forecast = composeForecast(
    { source: 'sample', fetchedAt: now, elevationM: site.elevationM, zone, nearestTown, hours, nowcast },
    now,
  );
  if (!forecast) throw new RangeError(`No sample weather for the time ${now}`);
  return forecast;
}
