import type { Point } from '@weather/core/geo';
import { LatitudeSchema, LongitudeSchema } from '@weather/core/schema';
import { DAY_MS } from '@weather/core/time';
import * as v from 'valibot';
import type { Context } from '../../context';
import { askOpenMeteo } from './client';

export interface GeocodedPlace extends Point {
  /** Its GeoNames id. */
  id: number;
  name: string;
  region: string | null;
  countryCode: string | null;
  /** Zero for anything but a town, so that countries do not crowd towns out. */
  population: number;
  timezone: string | null;
}

export interface GeocoderQuery {
  name: string;
  /** A bare lower-case code: any other form silently gives English. */
  language: string;
  countryCode?: string;
}

const KEEP_MS = 30 * DAY_MS;
const MATCHES = 20;

// Empty fields are left out, a coordinate of zero among them, and so is the list when nothing matches.
const ReplySchema = v.object({
  generationtime_ms: v.number(),
  results: v.optional(
    v.array(
      v.object({
        id: v.number(),
        name: v.string(),
        latitude: v.optional(LatitudeSchema, 0),
        longitude: v.optional(LongitudeSchema, 0),
        feature_code: v.optional(v.string(), ''),
        country_code: v.optional(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
        admin1: v.optional(v.string()),
        population: v.optional(v.number(), 0),
        timezone: v.optional(v.string()),
      }),
    ),
    [],
  ),
});

const read = ({ results }: v.InferOutput<typeof ReplySchema>): GeocodedPlace[] =>
  results.map((result) => ({
    id: result.id,
    name: result.name,
    latitude: result.latitude,
    longitude: result.longitude,
    region: result.admin1 ?? null,
    countryCode: result.country_code ?? null,
    population: result.feature_code.startsWith('PPL') ? result.population : 0,
    timezone: result.timezone ?? null,
  }));

/** Towns, peaks, islands and more, named in the language asked for. */
export async function geocode(context: Context, query: GeocoderQuery): Promise<GeocodedPlace[]> {
  const { value } = await context.cache.get({
    key: `geocoder:${query.language},${query.countryCode ?? ''},${query.name.toLowerCase()}`,
    keepMs: KEEP_MS,
    staleMs: 2 * KEEP_MS,
    load: () =>
      askOpenMeteo(context, {
        product: 'geocoder',
        params: { ...query, count: MATCHES },
        schema: ReplySchema,
        read,
      }),
  });
  return value;
}
