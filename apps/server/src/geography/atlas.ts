import type { Point } from '@weather/core/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { readBytes, readStrings } from '../packed';

/** Packed records that each have a position. */
export interface Atlas<Entry extends Point> {
  at(index: number): Entry;
  /** Nearest first. */
  near(point: Point, withinKm: number, limit: number): Entry[];
}

export function readAtlas<Entry extends Point>(name: string): Atlas<Entry> {
  const rows = readStrings(name);
  const tree = KDBush.from(readBytes(`${name}.tree`));
  const at = (index: number): Entry => JSON.parse(rows.at(index)) as Entry;
  return {
    at,
    near: ({ latitude, longitude }, withinKm, limit) =>
      around(tree, longitude, latitude, limit, withinKm).map(at),
  };
}
