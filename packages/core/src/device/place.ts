import * as v from 'valibot';
import { InstantSchema, orNull, PlaceMatchSchema } from '../schema';

/** "Current location" does not count toward this. */
export const MAX_PLACES = 20;

/** A saved place. For "Current location", `name` is the nearest town, or empty until that is known. */
export const PlaceSchema = v.object({
  ...PlaceMatchSchema.entries,
  id: v.string(),
  customName: orNull(v.string()),
  isCurrent: v.boolean(),
  sortOrder: v.number(),
  alertsOn: v.boolean(),
  isWidget: v.boolean(),
  createdAt: InstantSchema,
});
export type Place = v.InferOutput<typeof PlaceSchema>;
