import type { Point } from '@weather/core/geo';
import { lerp } from '@weather/core/math';
import { type Span, SUN_ALTITUDE_DEG, sunAltitudeDeg } from '@weather/core/sky';

export const ARC = { width: 320, height: 180, horizon: 120, margin: 28 };

const SAMPLES = 96;
const TALLEST = 90;
const DEEPEST = 38;
/** A winter sun that barely rises is drawn low, yet high enough to see. */
const LOW_SUN_DEG = 5;

export interface Spot {
  x: number;
  y: number;
}

/** Places the sun in the picture by its true altitude. Its path under the horizon is squeezed, to leave room for the sky. */
export function sunPlotter(point: Point, { from, to }: Span, noon: number): (ms: number) => Spot {
  const above = (ms: number): number => sunAltitudeDeg(point, ms) - SUN_ALTITUDE_DEG.horizon;
  const unitsPerDegree = TALLEST / (Math.max(0, above(noon)) + LOW_SUN_DEG);
  return (ms) => {
    const height = above(ms) * unitsPerDegree;
    const depth = DEEPEST * (height / (DEEPEST - height));
    return {
      x: lerp(ARC.margin, ARC.width - ARC.margin, (ms - from) / (to - from)),
      y: ARC.horizon - (height > 0 ? height : depth),
    };
  };
}

export const pathOver = (plot: (ms: number) => Spot, { from, to }: Span): string =>
  Array.from({ length: SAMPLES + 1 }, (_, step) => {
    const { x, y } = plot(lerp(from, to, step / SAMPLES));
    return `${step === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  }).join('');
