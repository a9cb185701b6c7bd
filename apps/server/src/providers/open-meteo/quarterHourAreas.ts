import { type Area, isWithin } from '../../area';
import type { Point } from '@weather/core/geo';

/** Models with 15-minute output. Each area is drawn inside its model's grid, which is not a rectangle. */
const NATIVE: Record<string, Area> = {
  iconD2: { south: 44, north: 54.9, west: 2, east: 17 },
  arome: { south: 42.1, north: 51.32, west: -6.18, east: 8.35 },
  hrrr: { south: 25, north: 49, west: -123, east: -70 },
  hrrrPacificCoast: { south: 36, north: 49, west: -125, east: -123 },
};

/** Open-Meteo prefers an hourly model here. */
const OVERRULED: Record<string, Area> = {
  lowCountries: { south: 49.35, north: 53.79, west: 2.19, east: 7.66 },
  britain: { south: 49.8, north: 61, west: -11, east: 2.19 },
};

/** Elsewhere Open-Meteo splits each hour evenly into quarters, and nothing in its reply says so. */
export const hasNativeQuarters = (point: Point): boolean =>
  Object.values(NATIVE).some((area) => isWithin(point, area)) &&
  !Object.values(OVERRULED).some((area) => isWithin(point, area));
