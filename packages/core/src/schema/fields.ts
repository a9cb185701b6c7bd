import * as v from 'valibot';

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** An ISO 8601 instant. The backend always writes UTC. */
export const InstantSchema = v.pipe(v.string(), v.regex(INSTANT));
export const LocalDateSchema = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d$/));
export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

/** A field that a reply may leave out. It is then null: a gap, never zero. */
export const orNull = <Schema extends v.GenericSchema>(schema: Schema): v.NullishSchema<Schema, null> =>
  v.nullish(schema, null);

export const listOf = <Schema extends v.GenericSchema>(
  schema: Schema,
): v.OptionalSchema<v.ArraySchema<Schema, undefined>, readonly []> =>
  v.optional(v.array(schema), [] as const);

export const FigureSchema = orNull(v.number());
