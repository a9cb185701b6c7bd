import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Comparison, Garment } from '@weather/core/advice';
import { formatTemp } from './figures';
import type { Voice } from './voice';

const GARMENTS: Record<Garment, MessageDescriptor> = {
  tshirt: msg`T-shirt`,
  sweater: msg`Sweater`,
  jacket: msg`Jacket`,
  coat: msg`Warm coat`,
  hatAndGloves: msg`Hat and gloves`,
  umbrella: msg`Umbrella`,
  raincoat: msg`Raincoat`,
  boots: msg`Boots`,
  sunscreen: msg`Sunscreen`,
  water: msg`Water bottle`,
};

export const garmentName = (voice: Voice, garment: Garment): string => voice.say(GARMENTS[garment]);

/** Today's high against yesterday's. */
export function comparisonLine(voice: Voice, comparison: Comparison): string {
  if (comparison.kind === 'same') return voice.say(msg`Today's high is much like yesterday's`);
  const degrees = formatTemp(voice, comparison.byC, 'tempChange');
  return voice.say(
    comparison.kind === 'warmer'
      ? msg`Today is ${degrees} warmer than yesterday`
      : msg`Today is ${degrees} cooler than yesterday`,
  );
}
