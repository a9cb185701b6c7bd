import type { Point } from '@weather/core/geo';
import { sampleAir } from '@weather/core/sample';
import type { Air } from '@weather/core/schema';
import { DAY_MS, floorTo, HOUR_MS, toInstant, toMs } from '@weather/core/time';
import type { Context } from '../context';
import { cachedAirHours } from '../providers/open-meteo/air';

const SPAN_MS = 4 * DAY_MS;

/** Air and pollen from the current hour for up to four days. */
export async function airAt(point: Point, context: Context): Promise<{ body: Air; freshUntil: number }> {
  const from = floorTo(context.now, HOUR_MS);
  const nextHour = from + HOUR_MS;
  if (context.settings.sample) return { body: sampleAir(point, context.now), freshUntil: nextHour };

  const { value, fetchedAt, freshUntil } = await cachedAirHours(context, point);
  const hours = value.filter(({ time }) => toMs(time) >= from && toMs(time) < from + SPAN_MS);
  return {
    body: { fetchedAt: toInstant(fetchedAt), source: 'open-meteo', hours },
    freshUntil: Math.min(freshUntil, nextHour),
  };
}
