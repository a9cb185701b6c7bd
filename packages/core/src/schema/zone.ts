import * as v from 'valibot';
import { InstantSchema } from './fields';

/** A time zone with its UTC offsets for a year ahead, so that phones need no zone database. */
export const ZoneSchema = v.object({
  name: v.string(),
  offsets: v.pipe(v.array(v.object({ from: InstantSchema, minutes: v.number() })), v.minLength(1)),
});
export type Zone = v.InferOutput<typeof ZoneSchema>;
