import { round, toRadians } from '../math';

export interface Point {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;

/** Great-circle distance by the haversine formula. */
export function distanceKm(a: Point, b: Point): number {
  const sinLat = Math.sin(toRadians(b.latitude - a.latitude) / 2);
  const sinLon = Math.sin(toRadians(b.longitude - a.longitude) / 2);
  const h = sinLat ** 2 + Math.cos(toRadians(a.latitude)) * Math.cos(toRadians(b.latitude)) * sinLon ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Cuts to four decimals, the most that MET accepts. Rounding first keeps 60.39 from becoming 60.3899. */
export const truncateCoordinate = (degrees: number): number => Math.trunc(round(degrees * 1e4, 6)) / 1e4 + 0;

export const truncatePoint = ({ latitude, longitude }: Point): Point => ({
  latitude: truncateCoordinate(latitude),
  longitude: truncateCoordinate(longitude),
});

/** Names a point's weather, in caches and on the device. */
export const pointKey = ({ latitude, longitude }: Point): string =>
  `${truncateCoordinate(latitude)},${truncateCoordinate(longitude)}`;

/** About a kilometre: all that is kept of the device's position. */
export const coarsePoint = ({ latitude, longitude }: Point): Point => ({
  latitude: round(latitude, 2),
  longitude: round(longitude, 2),
});

/** Two places with the same key are duplicates. */
export const duplicateKey = (point: Point): string => pointKey(coarsePoint(point));

/** Positions closer than this are one place. */
export const SAME_PLACE_KM = 5;
