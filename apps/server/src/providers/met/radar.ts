import { QUARTER_MS } from '@weather/core/forecast';
import type { Point } from '@weather/core/geo';
import { type Figure, meanOf, round } from '@weather/core/math';
import { FigureSchema, InstantSchema } from '@weather/core/schema';
import { floorTo, HOUR_MS, MINUTE_MS, toInstant, toMs } from '@weather/core/time';
import * as v from 'valibot';
import { type Area, isWithin } from '../../area';
import type { Cached } from '../../cache';
import type { Context } from '../../context';
import type { Quarter } from '../../modelRun';
import { nullIfUnavailable } from '../../upstream';
import { cachedFromMet } from './client';

/** Round Norway, Sweden, Finland and Denmark. MET itself says which points inside it the radars miss. */
const NORDIC: Area = { south: 54.4, north: 72, west: 3, east: 32 };
const STEP_MS = 5 * MINUTE_MS;
/** Older radar pictures mislead more than the model's hours do. */
const STALE_MS = 15 * MINUTE_MS;

const BodySchema = v.object({
  properties: v.object({
    meta: v.object({ radar_coverage: v.optional(v.string()) }),
    timeseries: v.array(
      v.object({
        time: InstantSchema,
        data: v.object({
          instant: v.optional(
            v.object({ details: v.optional(v.object({ precipitation_rate: FigureSchema })) }),
          ),
        }),
      }),
    ),
  }),
});

/** The rates are mm an hour, every five minutes. Without radar they are absent, which does not mean dry. */
function readQuarters({ properties }: v.InferOutput<typeof BodySchema>): Quarter[] {
  const last = properties.timeseries.at(-1);
  if (properties.meta.radar_coverage !== 'ok' || !last) return [];
  const rates = new Map<number, Figure[]>();
  for (const { time, data } of properties.timeseries) {
    const start = floorTo(toMs(time), QUARTER_MS);
    rates.set(start, [...(rates.get(start) ?? []), data.instant?.details?.precipitation_rate ?? null]);
  }
  const quarters = [...rates]
    .filter(([start]) => start + QUARTER_MS <= toMs(last.time) + STEP_MS)
    .map(([start, mmPerHour]) => {
      const mean = mmPerHour.includes(null) ? null : meanOf(mmPerHour);
      return { time: toInstant(start), precipMm: mean && round((mean * QUARTER_MS) / HOUR_MS, 2) };
    });
  return quarters.some((quarter) => quarter.precipMm !== null) ? quarters : [];
}

/** The radar's quarter hours: none where it is down, and null where it is not to be had. */
export async function metRadar(point: Point, context: Context): Promise<Cached<Quarter[]> | null> {
  if (!isWithin(point, NORDIC)) return null;
  return cachedFromMet(context, {
    product: 'nowcast',
    point,
    schema: BodySchema,
    read: readQuarters,
    notCovered: [],
    staleMs: STALE_MS,
  }).catch(nullIfUnavailable);
}
