export type { Crossing, Span } from './crossings';
export { isDaylight, nextSunEvent, nightSpans, SUN_ALTITUDE_DEG, sunAltitudeDeg } from './sun';
export * from './sunDay';
export * from './moonDay';
export * from './moonPhase';
