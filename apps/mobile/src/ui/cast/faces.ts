import { paint } from './paints';
import { at, circle, line, moving, oval, type Part, shape } from './parts';

export type Mood = 'hot' | 'cold' | 'badAir' | 'windy' | 'sleepy' | 'puzzled' | 'sad';
export type Expression = Mood | 'beaming' | 'content' | 'dreaming' | 'wistful' | 'cross' | 'amazed';

const INK = '#3b2b4d';
const ROSE = '#ff7d92';

const stroke = (path: string): string => line(path, INK, 3.6);
const pair = (draw: (side: number) => string): string => draw(-1) + draw(1);

export const DROP = 'M0-11C4-5 8-1 8 4A8 8 0 0 1-8 4C-8-1-4-5 0-11z';

const OPEN_EYES = pair(
  (side) => oval(side * 19, -4, 5.4, 6.8, INK) + circle(side * 19 - 1.6, -6.6, 2, '#fff'),
);
/** Lies hidden under the open eyes until they blink. */
const LIDS = pair((side) => line(`M${side * 19 - 3.6} -3.5q3.6 2 7.2 0`, INK, 3));
const RESTING_EYES = pair((side) => stroke(`M${side * 19 - 6.5} -4q6.5 7 13 0`));
const SQUEEZED_EYES = pair((side) => stroke(`M${side * 24} -9l${side * -9} 5l${side * 9} 5`));
const WORRIED_BROWS = pair((side) => line(`M${side * 26} -14q${side * -7} -1 ${side * -11} -5`, INK, 2.8));

const SMILE = stroke('M-7 7q7 8 14 0');
const LAUGH = shape('M-8 6h16c0 14-16 14-16 0z', INK, 2.5) + oval(0, 13.6, 4.6, 3, ROSE);
const SCARF =
  shape('M22 36l15-3 7 28-16 4z', '#e05672', 5) +
  line('M28 56l13-3', '#ffe3e0', 3.5) +
  line('M-44 27Q0 45 44 27', '#f56f88', 17) +
  line('M-27 27l-2 11M-9 30v11M9 30v11M27 27l2 11', '#ffe3e0', 3.5);
const MASK =
  line('M-22 9l-22-8M-22 22l-19 3M22 9l22-8M22 22l19 3', '#7fbfb5', 2.4) +
  shape('M-22 8Q0 1 22 8V22Q0 36-22 22z', '#e2faf4', 3, '#7fbfb5') +
  line('M-12 14h24M-10 21h20', '#a9dcd2', 2.2);

interface Features {
  /** Open and blinking when left out. */
  eyes?: string;
  rest: string;
}

const FEATURES: Record<Expression, Features> = {
  beaming: { rest: LAUGH },
  content: { rest: SMILE },
  dreaming: { eyes: RESTING_EYES, rest: stroke('M-5 9q5 5 10 0') },
  amazed: { rest: oval(0, 11, 4.4, 5.2, INK) },
  wistful: { rest: WORRIED_BROWS + stroke('M-5 10q5 3.5 10 0') },
  cross: {
    rest: pair((side) => stroke(`M${side * 27} -18l${side * -14} 6`)) + stroke('M-7 13q7-7 14 0'),
  },
  hot: {
    eyes: SQUEEZED_EYES,
    rest:
      shape('M-5 9h10v7a5 5 0 0 1-10 0z', '#f2607b', 2) +
      stroke('M-9 8h18') +
      at(37, -22, 0.95, shape(DROP, paint('water'))),
  },
  cold: { rest: WORRIED_BROWS + line('M-9 11l3.6-3 3.6 3 3.6-3 3.6 3 3.6-3', INK, 2.8) + SCARF },
  badAir: { rest: WORRIED_BROWS + MASK },
  windy: { eyes: SQUEEZED_EYES, rest: line('M2 11a4 4 0 1 0 8 0a4 4 0 1 0-8 0', INK, 3.2) },
  sleepy: { eyes: RESTING_EYES, rest: oval(0, 11, 3.4, 4, INK) },
  puzzled: { rest: line('M-26-16h12M13-19q7-5 13 0', INK, 2.8) + stroke('M-6 12q3-4 6-1t6-2') },
  sad: { rest: WORRIED_BROWS + stroke('M-6 13q6-6 12 0') + at(-24, 13, 0.55, shape(DROP, paint('water'))) },
};

const CHEEKS = pair((side) => oval(side * 32, 9, 9, 6, ROSE, 0.5));

/** The one face that the whole cast shares, centred on a point. */
export function face(expression: Expression, x: number, y: number, scale = 1): Part[] {
  const { eyes, rest } = FEATURES[expression];
  const still = at(x, y, scale, CHEEKS + (eyes ?? LIDS) + rest);
  return eyes ? [still] : [still, moving('blink', at(x, y, scale, OPEN_EYES))];
}
