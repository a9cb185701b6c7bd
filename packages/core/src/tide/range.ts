import type { TideCurve } from './curve';

/** Below this, wind and air pressure move the water more than the tide does. */
const ALMOST_NO_TIDE_M = 0.2;

/** Three in four of the rises and falls are under 20 cm. The rest leave room for a surge in a model's sea level. */
export function hasAlmostNoTide({ extremes }: Pick<TideCurve, 'extremes'>): boolean {
  const swings = extremes
    .slice(1)
    .map(({ heightM }, index) => Math.abs(heightM - (extremes[index]?.heightM ?? heightM)));
  return swings.filter((swing) => swing >= ALMOST_NO_TIDE_M).length <= swings.length / 4;
}
