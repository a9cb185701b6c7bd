import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { MoonPhase, MoonPhaseName } from '@weather/core/sky';
import { formatPercent } from './figures';
import type { Voice } from './voice';

const PHASE_NAMES: Record<MoonPhaseName, MessageDescriptor> = {
  new: msg`New moon`,
  waxingCrescent: msg`Waxing crescent`,
  firstQuarter: msg({ message: 'First quarter', comment: 'Moon phase' }),
  waxingGibbous: msg`Waxing gibbous`,
  full: msg`Full moon`,
  waningGibbous: msg`Waning gibbous`,
  lastQuarter: msg({ message: 'Last quarter', comment: 'Moon phase' }),
  waningCrescent: msg`Waning crescent`,
};

export const moonPhaseName = (voice: Voice, { name }: MoonPhase): string => voice.say(PHASE_NAMES[name]);

export function illuminationText(voice: Voice, { illumination }: MoonPhase): string {
  const percent = formatPercent(voice, illumination * 100);
  return voice.say(msg({ message: `${percent} illuminated`, comment: 'How much of the moon is lit' }));
}

export function moonSpoken(voice: Voice, phase: MoonPhase, litSide: 'left' | 'right'): string {
  if (phase.name === 'new' || phase.name === 'full') return moonPhaseName(voice, phase);
  return voice.say(litSide === 'left' ? msg`The moon, lit on the left` : msg`The moon, lit on the right`);
}
