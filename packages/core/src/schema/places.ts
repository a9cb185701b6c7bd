import * as v from 'valibot';
import { LatitudeSchema, LongitudeSchema, orNull } from './fields';
import { ZoneSchema } from './zone';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

export const PlaceMatchSchema = v.object({
  name: v.string(),
  latitude: LatitudeSchema,
  longitude: LongitudeSchema,
  country: v.nullish(v.string(), ''),
  region: orNull(v.string()),
  timezone: v.string(),
  zone: orNull(ZoneSchema),
});
export type PlaceMatch = v.InferOutput<typeof PlaceMatchSchema>;

export const PlaceMatchesSchema = v.array(PlaceMatchSchema);
