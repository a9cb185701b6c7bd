import { precipKindOf } from '@weather/core/conditions';
import { composeForecast, endOf, hourAt, QUARTER_MS, upcomingQuarters } from '@weather/core/forecast';
import type { Point } from '@weather/core/geo';
import { sampleForecast } from '@weather/core/sample';
import type { Forecast, Hour, Minute15, Zone } from '@weather/core/schema';
import { dayBounds, floorTo, toMs } from '@weather/core/time';
import type { Context } from '../context';
import { nearestTown, zoneAt } from '../geography';
import type { Quarter } from '../modelRun';
import { metRadar } from '../providers/met/radar';
import { ProviderError } from '../upstream';
import { chooseRun } from './chooseRun';

function toNowcast(quarters: Quarter[], hours: Hour[], now: number): Minute15[] {
  const upcoming = upcomingQuarters(
    quarters.map((quarter) => ({ ...quarter, snow: false })),
    now,
  );
  return upcoming.map((quarter) => {
    const hour = hourAt(hours, toMs(quarter.time)) ?? hours[0];
    return { ...quarter, snow: hour !== undefined && precipKindOf(hour) === 'snow' };
  });
}

/** Where the hours stop partway through a later day, its morning must not pass for the whole of it. */
function withWholeDays(forecast: Forecast, zone: Zone): Forecast {
  const last = forecast.hourly.at(-1);
  const daily = forecast.daily.filter(
    (day, index) => index === 0 || (last && endOf(last) >= dayBounds(zone, day.date).to),
  );
  return { ...forecast, daily };
}

/** A point's forecast. It is made for the current quarter hour, so that every replica makes the same one. */
export async function forecastAt(
  point: Point,
  context: Context,
): Promise<{ body: Forecast; freshUntil: number }> {
  const quarter = floorTo(context.now, QUARTER_MS);
  const nextQuarter = quarter + QUARTER_MS;
  const place = { zone: zoneAt(point, context.now), nearestTown: nearestTown(point)?.name ?? null };
  if (context.settings.sample) {
    return { body: sampleForecast(point, place, context.now), freshUntil: nextQuarter };
  }

  const [run, radar] = await Promise.all([chooseRun(point, context), metRadar(point, context)]);
  const { elevationM, hours, quarters } = run.value;
  const nowcast = toNowcast(radar?.value.length ? radar.value : quarters, hours, quarter);
  const forecast = composeForecast(
    { ...place, source: run.source, fetchedAt: run.fetchedAt, elevationM, hours, nowcast },
    quarter,
  );
  if (!forecast) throw new ProviderError('unreadable');
  return {
    body: withWholeDays(forecast, place.zone),
    freshUntil: Math.min(nextQuarter, run.freshUntil, radar?.freshUntil ?? Infinity),
  };
}
