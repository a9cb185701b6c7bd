import { toRadians } from '@weather/core/math';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

const SHAPE_SIZE = 84;

/** A drawing of one figure, 100 units square around the origin. The card speaks for it. */
export function Shape({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg width={SHAPE_SIZE} height={SHAPE_SIZE} viewBox="-50 -50 100 100" aria-hidden>
      {children}
    </Svg>
  );
}

/** The point at a bearing from the centre, with 0° straight up. */
export const pointAt = (bearingDeg: number, distance: number): { x: number; y: number } => ({
  x: distance * Math.sin(toRadians(bearingDeg)),
  y: -distance * Math.cos(toRadians(bearingDeg)),
});
