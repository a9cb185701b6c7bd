import type { Point } from '@weather/core/geo';
import { clamp } from '@weather/core/math';

/** A straight piece of an outline, with x to the east and y to the north. */
export interface Edge {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** Whether a position is inside an outline: a line due north from it then crosses an odd number of edges. */
export function encloses(edges: readonly Edge[], x: number, y: number): boolean {
  let inside = false;
  for (const { x1, y1, x2, y2 } of edges) {
    if (x1 > x !== x2 > x && y1 + ((x - x1) / (x2 - x1)) * (y2 - y1) >= y) inside = !inside;
  }
  return inside;
}

/** The position on an edge that is nearest to (0, 0). */
export function nearestOnEdge({ x1, y1, x2, y2 }: Edge): { x: number; y: number } {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const share = clamp(-(x1 * dx + y1 * dy) / (dx * dx + dy * dy) || 0, 0, 1);
  return { x: x1 + share * dx, y: y1 + share * dy };
}

/** Whether a point is inside a GeoJSON polygon, and outside its holes. */
export function ringsEnclose(rings: [longitude: number, latitude: number][][], point: Point): boolean {
  const edges = rings.flatMap((ring) =>
    ring.map(([x1, y1], index) => {
      const [x2, y2] = ring.at(index - 1) ?? [x1, y1];
      return { x1, y1, x2, y2 };
    }),
  );
  return encloses(edges, point.longitude, point.latitude);
}
