import { type Point, pointKey, truncatePoint } from '@weather/core/geo';
import * as v from 'valibot';
import type { Answer } from '../cache';
import type { Context } from '../context';

interface Described<Body> {
  path: string;
  summary: string;
  reply: v.GenericSchema<unknown, Body>;
  /** What a 204 means, on a route that has one. */
  empty?: string;
}

export interface Route<Query = unknown, Body = unknown> extends Described<Body> {
  /** Each message finishes a sentence that starts with the parameter's name: "must be a number". */
  query: v.GenericSchema<unknown, Query> & { entries: v.ObjectEntries };
  /** Queries with the same key share a reply. */
  key(query: Query): string;
  answer(query: Query, context: Context): Promise<Answer<Body>>;
}

export const defineRoute = <Query, Body>(route: Route<Query, Body>): Route => route;

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** A query parameter that holds a number from `min` to `max`. */
export function numberParameter(
  min: number,
  max: number,
  { whole = false } = {},
): v.GenericSchema<string, number> {
  const message = `must be a ${whole ? 'whole ' : ''}number from ${min} to ${max}`;
  const number = v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
  return v.pipe(
    v.string('must be given once'),
    v.trim(),
    v.regex(DECIMAL, message),
    v.transform(Number),
    whole ? v.pipe(number, v.integer(message)) : number,
  );
}

const PointQuery = v.object({ lat: numberParameter(-90, 90), lon: numberParameter(-180, 180) });

const toPoint = ({ lat, lon }: v.InferOutput<typeof PointQuery>): Point =>
  truncatePoint({ latitude: lat, longitude: lon });

/** A route that takes `lat` and `lon`, cut to four decimals. */
export const pointRoute = <Body>({
  answer,
  ...described
}: Described<Body> & { answer: (point: Point, context: Context) => Promise<Answer<Body>> }): Route =>
  defineRoute({
    ...described,
    query: PointQuery,
    key: (query) => pointKey(toPoint(query)),
    answer: (query, context) => answer(toPoint(query), context),
  });
