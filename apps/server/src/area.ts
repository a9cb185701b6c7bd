import type { Point } from '@weather/core/geo';

/** A rectangle in degrees. */
export type Area = Record<'south' | 'north' | 'west' | 'east', number>;

export const isWithin = ({ latitude, longitude }: Point, { south, north, west, east }: Area): boolean =>
  latitude >= south && latitude < north && longitude >= west && longitude < east;
