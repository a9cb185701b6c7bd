import type { Point } from '@weather/core/geo';
import { round, toDegrees, toRadians, turnBetween, wrapDegrees } from '@weather/core/math';
import { offsetPoint, seaAround, shoresAround } from './coastline';
import { nearestOnEdge } from './edges';

export interface Shore {
  at: Point;
  /** Which way the beach faces. Null at sea, and where water lies all round. */
  seawardBearingDeg: number | null;
  sheltered: boolean;
}

const RINGS_KM = [0.25, 0.5, 0.75, 1];
const RING_STEP_DEG = 5;
/** A straight beach gives 0.64. Below this the sea is on opposite sides, as in a channel or round a rock. */
const MIN_AGREEMENT = 0.15;

/** Swell needs open water this long, over this much of the horizon. */
const OPEN_WATER = { km: 25, arcDeg: 20 };

/** Between a lagoon and the ocean, the ocean's beach is the one meant, if it is a short walk away. */
const FAR_SIDE = { km: 1.5, deg: 120 };

type Spot = ReturnType<typeof nearestOnEdge>;

const kmTo = ({ x, y }: Spot): number => Math.sqrt(x * x + y * y);
const bearingOf = (x: number, y: number): number => wrapDegrees(toDegrees(Math.atan2(x, y)));

/** The nearest shore within reach, then the nearest on the far side, if the point is on a narrow strip of land. */
function nearestShores(point: Point, reachKm: number): Point[] {
  const spots = shoresAround(point, reachKm).map(nearestOnEdge);
  const nearestOf = (some: Spot[], withinKm: number): Spot | undefined => {
    let nearest: Spot | undefined;
    for (const spot of some) if (kmTo(spot) <= withinKm) [nearest, withinKm] = [spot, kmTo(spot)];
    return nearest;
  };
  const first = nearestOf(spots, reachKm);
  if (!first) return [];
  const isBehind = (spot: Spot): boolean =>
    Math.abs(turnBetween(bearingOf(first.x, first.y), bearingOf(spot.x, spot.y))) > FAR_SIDE.deg;
  const second = nearestOf(
    spots.filter((spot) => kmTo(spot) <= FAR_SIDE.km && isBehind(spot)),
    FAR_SIDE.km,
  );
  return (second ? [first, second] : [first]).map(({ x, y }) => offsetPoint(point, x, y));
}

/** The positions that are sea on rings round a point, nearest ring first. */
function seaOnRings(point: Point): { x: number; y: number; km: number }[] {
  const isSea = seaAround(point, Math.max(...RINGS_KM));
  const angles = Array.from({ length: 360 / RING_STEP_DEG }, (_, step) => toRadians(step * RING_STEP_DEG));
  return RINGS_KM.flatMap((km) =>
    angles.map((angle) => ({ x: km * Math.sin(angle), y: km * Math.cos(angle), km })),
  ).filter(({ x, y }) => isSea(x, y));
}

/** How many degrees of the horizon have no land within reach, from a point on the water. */
function openArcDeg(point: Point): number {
  const blocked = new Uint8Array(360);
  for (const edge of shoresAround(point, OPEN_WATER.km)) {
    if (kmTo(nearestOnEdge(edge)) > OPEN_WATER.km) continue;
    const from = bearingOf(edge.x1, edge.y1);
    const to = from + turnBetween(from, bearingOf(edge.x2, edge.y2));
    for (let ray = Math.ceil(Math.min(from, to)); ray <= Math.max(from, to); ray++)
      blocked[wrapDegrees(ray)] = 1;
  }
  return blocked.filter((isBlocked) => !isBlocked).length;
}

/** How the beach lies at a point of shore. Its bearing is the mean direction of the sea round it. */
function describeShore(shore: Point): Shore {
  const sea = seaOnRings(shore);
  const east = sea.reduce((sum, { x, km }) => sum + x / km, 0);
  const north = sea.reduce((sum, { y, km }) => sum + y / km, 0);
  const facesOneWay = Math.hypot(east, north) > MIN_AGREEMENT * sea.length;
  // The horizon is taken from the nearest ring, at the position most directly out to sea.
  const [lookout] = sea.sort((a, b) => a.km - b.km || (b.x - a.x) * east + (b.y - a.y) * north);
  return {
    at: shore,
    seawardBearingDeg: facesOneWay ? wrapDegrees(round(bearingOf(east, north))) : null,
    sheltered: !lookout || openArcDeg(offsetPoint(shore, lookout.x, lookout.y)) < OPEN_WATER.arcDeg,
  };
}

/** The shore that serves a point. Far out at sea, the point itself. Null with no sea within reach. */
export function shoreNear(point: Point, reachKm: number): Shore | null {
  const [nearest, farSide] = nearestShores(point, reachKm);
  if (!nearest)
    return seaAround(point, reachKm)(0, 0) ? { at: point, seawardBearingDeg: null, sheltered: false } : null;
  const shore = describeShore(nearest);
  const other = shore.sheltered && farSide ? describeShore(farSide) : shore;
  return other.sheltered ? shore : other;
}
