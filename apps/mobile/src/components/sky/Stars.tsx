import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

const STARLIGHT = '#fff8e0';

/** For use inside a drawing. Each star is x, y and radius. */
export function Stars({ stars }: { stars: readonly (readonly [number, number, number])[] }): ReactNode {
  return stars.map(([cx, cy, r]) => (
    <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={r} fill={STARLIGHT} opacity={0.85} />
  ));
}
