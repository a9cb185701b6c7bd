import { wrapDegrees } from '../math';

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const compassPoint = (bearingDeg: number): CompassPoint =>
  COMPASS_POINTS[Math.round(wrapDegrees(bearingDeg) / 45)] ?? 'n';
