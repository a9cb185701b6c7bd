import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Figure } from '@weather/core/math';
import { type CompassPoint, compassPoint } from '@weather/core/units';
import { GAP } from './figures';
import type { Voice } from './voice';

const LETTERS: Record<CompassPoint, MessageDescriptor> = {
  n: msg({ message: 'N', context: 'compass point' }),
  ne: msg({ message: 'NE', context: 'compass point' }),
  e: msg({ message: 'E', context: 'compass point' }),
  se: msg({ message: 'SE', context: 'compass point' }),
  s: msg({ message: 'S', context: 'compass point' }),
  sw: msg({ message: 'SW', context: 'compass point' }),
  w: msg({ message: 'W', context: 'compass point' }),
  nw: msg({ message: 'NW', context: 'compass point' }),
};

const FROM: Record<CompassPoint, MessageDescriptor> = {
  n: msg`From the north`,
  ne: msg`From the north-east`,
  e: msg`From the east`,
  se: msg`From the south-east`,
  s: msg`From the south`,
  sw: msg`From the south-west`,
  w: msg`From the west`,
  nw: msg`From the north-west`,
};

export const compassLetters = (voice: Voice, bearingDeg: Figure): string =>
  bearingDeg === null ? GAP : voice.say(LETTERS[compassPoint(bearingDeg)]);

/** Where wind or waves come from. */
export const fromDirection = (voice: Voice, bearingDeg: Figure): string =>
  bearingDeg === null ? GAP : voice.say(FROM[compassPoint(bearingDeg)]);
