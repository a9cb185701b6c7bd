import type { Figure } from '@weather/core/math';
import { toInstant } from '@weather/core/time';
import * as v from 'valibot';
import { SeriesSchema } from './client';

export const HourlySchema = v.objectWithRest(
  { time: v.pipe(v.array(v.number()), v.nonEmpty()) },
  SeriesSchema,
);

export type HourlyRow<Field extends string> = { time: string } & Record<Field, Figure>;

/**
 * Turns parallel series of instant values into hours, under our names for the variables. Series end at their
 * model's horizon, so hours with nothing in them are left out.
 */
export function hourlyRows<Field extends string>(
  hourly: v.InferOutput<typeof HourlySchema>,
  variables: Record<Field, string>,
): HourlyRow<Field>[] {
  const named = Object.entries<string>(variables);
  return hourly.time.flatMap((seconds, index) => {
    const figures = named.map(([field, variable]) => [field, hourly[variable]?.[index] ?? null]);
    if (figures.every(([, figure]) => figure === null)) return [];
    return { time: toInstant(seconds * 1000), ...Object.fromEntries(figures) } as HourlyRow<Field>;
  });
}
