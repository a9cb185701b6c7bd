import { type ConditionCode, type ConditionTraits, traitsOf } from '@weather/core/conditions';
import { cloud, type CloudColor, moon, sun } from './bodies';
import type { Expression, Mood } from './faces';
import { falling } from './falling';
import { svgDocument } from './paints';
import { CANVAS, circle, flatten, type Group, line, moving, type Part, placed } from './parts';

export type { Mood };

export interface Casting {
  condition: ConditionCode | null;
  isDay: boolean;
  mood?: Mood;
}

const FOG_BANKS = [
  moving('drift', line('M28 146h96M146 146h20M62 182h70', '#a9b7cb', 11)),
  line('M44 164h12M78 164h96', '#c2ccdb', 11),
];

/** What floats beside a character in a mood. */
const PROPS: Partial<Record<Mood, Part>> = {
  windy: moving('drift', line('M118 160h52a12 12 0 1 0-11-17M96 175h56a9 9 0 1 1-8 13', '#6fb4dc', 6.5)),
  sleepy: moving('twinkle', line('M150 34h13l-13 15h13M172 10h18l-18 20h18', '#8f86dd', 5)),
  puzzled: moving(
    'breathe',
    line('M162 22c2-16 26-12 22 2c-2 7-11 7-12 15', '#a97ad6', 6.5) + circle(171, 51, 4, '#a97ad6'),
  ),
  badAir: moving(
    'twinkle',
    [
      [18, 60, 5],
      [32, 36, 3.5],
      [180, 44, 5],
      [188, 160, 4],
      [16, 168, 4],
    ]
      .map(([x = 0, y = 0, r = 0]) => circle(x, y, r, '#b39c86'))
      .join(''),
  ),
};

function wetCloud({ falls, intensity, thunder, showers }: ConditionTraits): [CloudColor, Expression] {
  if (thunder) return ['violet', 'cross'];
  if (falls === 'ice') return ['blue', 'wistful'];
  if (falls === 'snow') return ['white', intensity === 'heavy' ? 'amazed' : 'beaming'];
  if (intensity === 'heavy') return ['slate', 'wistful'];
  return ['blue', showers || intensity === 'light' ? 'content' : 'dreaming'];
}

function figure({ condition, isDay, mood }: Casting): Part[] {
  const light = isDay ? sun : moon;
  const lightsFace = mood ?? (isDay ? 'beaming' : 'dreaming');
  switch (condition) {
    case null:
      return cloud('mist', mood ?? 'puzzled');
    case 'clearsky':
      return light(lightsFace);
    case 'fair':
      return [
        placed([0, 0, 184], ...light(lightsFace)),
        moving('drift', placed([100, 108, 96], ...cloud('white', null))),
      ];
    case 'partlycloudy':
      return [
        placed(isDay ? [66, 2, 134] : [78, 6, 120], ...light(null)),
        placed([0, 44, 168], ...cloud('white', mood ?? (isDay ? 'content' : 'dreaming'))),
      ];
    case 'cloudy':
      return [
        moving('drift', placed([78, 22, 116], ...cloud('blue', null))),
        placed([0, 28, 180], ...cloud('white', mood ?? (isDay ? 'content' : 'dreaming'))),
      ];
    case 'fog':
      return [placed([10, -6, 180], ...cloud('mist', mood ?? 'sleepy')), ...FOG_BANKS];
    default: {
      const traits = traitsOf(condition);
      const [color, expression] = wetCloud(traits);
      return [
        ...(traits.showers ? [placed([100, -2, 100], ...light(null))] : []),
        ...falling(traits),
        placed(traits.showers ? [8, 8, 164] : [10, -4, 180], ...cloud(color, mood ?? expression)),
      ];
    }
  }
}

/** A character, as parts that can move apart. */
export function drawCharacter(casting: Casting): Group {
  const prop = casting.mood && PROPS[casting.mood];
  return { parts: [moving('breathe', ...figure(casting)), ...(prop ? [prop] : [])] };
}

/** The same character as one still SVG document, for icons, the widgets and the app's own icon. */
export const characterSvg = (casting: Casting): string =>
  svgDocument(flatten(drawCharacter(casting)), CANVAS);
