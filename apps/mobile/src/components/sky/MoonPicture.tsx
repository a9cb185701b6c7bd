import { type MoonPhase, moonLitSide } from '@weather/core/sky';
import { type ReactNode, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { paletteFor } from '@/ui/theme/palettes';
import { Stars } from './Stars';

const RADIUS = 34;
const MOON = { lit: '#fff3cf', litSea: '#f0dca8', dark: '#4d4b95', darkSea: '#444288' };

/** The great seas as they lie from the north, each as x, y and radius. */
const SEAS = [
  [-9, -16, 8.5],
  [-19, -3, 9],
  [7, -14, 6],
  [13, -4, 7],
  [25, -10, 3.8],
  [21, 7, 4.5],
  [-9, 13, 5.5],
  [-3, 26, 2.5],
] as const;

const STARS = [
  [-41, -33, 1.2],
  [37, -38, 1.6],
  [43, 22, 1],
  [-36, 38, 1.4],
  [-14, -44, 0.8],
  [26, 42, 0.9],
] as const;

/** Half the rim, and back along the shadow's edge, which is half an ellipse. */
function litShape(illumination: number, side: 'left' | 'right'): string {
  const bulge = 2 * illumination - 1;
  const rimSweep = side === 'right' ? 1 : 0;
  const edgeSweep = bulge > 0 ? rimSweep : 1 - rimSweep;
  const edge = `A${(Math.abs(bulge) * RADIUS).toFixed(2)} ${RADIUS} 0 0 ${edgeSweep} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${rimSweep} 0 ${RADIUS}${edge}Z`;
}

function Surface({ ground, sea, southern }: { ground: string; sea: string; southern: boolean }): ReactNode {
  const turn = southern ? -1 : 1;
  return (
    <>
      <Circle r={RADIUS} fill={ground} />
      {SEAS.map(([x, y, r]) => (
        <Circle key={`${x},${y}`} cx={x * turn} cy={y * turn} r={r} fill={sea} />
      ))}
    </>
  );
}

/** The moon on a night sky, upside down from the southern hemisphere. It is a drawing, so it does not mirror. */
export function MoonPicture({
  phase,
  latitude,
  size,
}: {
  phase: MoonPhase;
  latitude: number;
  size: number;
}): ReactNode {
  const id = useId();
  const { skyTop, horizon } = paletteFor('night', false);
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={skyTop} />
          <Stop offset={1} stopColor={horizon} />
        </LinearGradient>
        <ClipPath id={`${id}lit`}>
          <Path d={litShape(phase.illumination, moonLitSide(phase, latitude))} />
        </ClipPath>
      </Defs>
      <Rect x={-50} y={-50} width={100} height={100} rx={22} fill={`url(#${id}sky)`} />
      <Stars stars={STARS} />
      <Circle r={RADIUS + 9} fill={MOON.lit} opacity={0.08 * phase.illumination} />
      <Circle r={RADIUS + 4} fill={MOON.lit} opacity={0.04 + 0.1 * phase.illumination} />
      <Surface ground={MOON.dark} sea={MOON.darkSea} southern={latitude < 0} />
      <G clipPath={`url(#${id}lit)`}>
        <Surface ground={MOON.lit} sea={MOON.litSea} southern={latitude < 0} />
      </G>
    </Svg>
  );
}
