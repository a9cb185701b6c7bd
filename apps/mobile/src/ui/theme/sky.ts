import { type ConditionCode, traitsOf } from '@weather/core/conditions';

export const SKIES = ['sun', 'cloud', 'rain', 'snow', 'storm', 'fog', 'dusk', 'night'] as const;
export type Sky = (typeof SKIES)[number];

/** Civil twilight ends here. */
const NIGHT_BELOW_DEG = -6;
const DUSK_BELOW_DEG = 3;

/** The tint for a condition and the sun's height. Night outranks weather, and weather outranks dusk. */
export function skyFor(condition: ConditionCode | null, sunAltitudeDeg: number): Sky {
  const { falls, thunder } = traitsOf(condition);
  if (sunAltitudeDeg < NIGHT_BELOW_DEG) return 'night';
  if (thunder) return 'storm';
  if (falls) return falls === 'snow' ? 'snow' : 'rain';
  if (condition === 'fog') return 'fog';
  if (sunAltitudeDeg < DUSK_BELOW_DEG) return 'dusk';
  return condition === 'cloudy' || condition === null ? 'cloud' : 'sun';
}
