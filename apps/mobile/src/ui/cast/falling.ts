import type { ConditionTraits } from '@weather/core/conditions';
import { DROP } from './faces';
import { paint } from './paints';
import { at, circle, line, moving, type Part, shape, transformed } from './parts';

type Spot = [x: number, y: number];

/** The heavier it falls, the more there is of it. */
const SPOTS: Record<ConditionTraits['intensity'], Spot[]> = {
  light: [
    [78, 164],
    [122, 172],
  ],
  moderate: [
    [62, 162],
    [100, 174],
    [138, 162],
  ],
  heavy: [
    [44, 158],
    [70, 177],
    [100, 160],
    [128, 177],
    [156, 158],
  ],
};

/** The same, with the middle left for the lightning. */
const SPOTS_BESIDE_BOLT: Record<ConditionTraits['intensity'], Spot[]> = {
  light: [
    [60, 162],
    [142, 162],
  ],
  moderate: [
    [42, 158],
    [66, 176],
    [142, 162],
  ],
  heavy: [
    [40, 158],
    [64, 176],
    [136, 176],
    [160, 158],
  ],
};

const raindrop = ([x, y]: Spot): string =>
  at(
    x,
    y,
    1.2,
    transformed('rotate(12)', shape(DROP, paint('water')) + line('M-4 3q0 4 3 5', '#fff', 1.8, 0.7)),
  );

const FLAKE = 'M0-11V11M-9.5-5.5l19 11M-9.5 5.5l19-11';
const snowflake = ([x, y]: Spot): string =>
  at(x, y, 1, line(FLAKE, '#7fa9ec', 8) + line(FLAKE, '#fff', 3.4) + circle(0, 0, 3.6, '#fff'));

const ICICLES = shape(
  'M47 130l9 32 9-32M71 130l9 48 9-48M95 130l9 36 9-36M117 130l9 52 9-52M139 130l9 30 9-30',
  '#dcf6ff',
  3.5,
  '#6cbde6',
);

const BOLT = shape('M98 128l-14 36h16l-6 29 28-42h-17l11-23z', paint('bolt'), 4, '#f5a623');

/** What hangs or falls under a cloud. */
export function falling({ falls, intensity, thunder }: ConditionTraits): Part[] {
  if (falls === 'ice') return [ICICLES, moving('rainSlowly', raindrop([56, 181]) + raindrop([152, 179]))];

  const spots = (thunder ? SPOTS_BESIDE_BOLT : SPOTS)[intensity];
  const [even, odd] = [0, 1].map((half) => spots.filter((_, index) => index % 2 === half)) as [
    Spot[],
    Spot[],
  ];
  return [
    falls === 'snow'
      ? moving('snow', even.map(snowflake).join(''))
      : moving('rain', even.map(raindrop).join('')),
    falls === 'rain'
      ? moving('rainSlowly', odd.map(raindrop).join(''))
      : moving('snowSlowly', odd.map(snowflake).join('')),
    ...(thunder ? [moving('flash', BOLT)] : []),
  ];
}
