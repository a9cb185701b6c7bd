import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { PollenLevel, PollenVerdict } from '@weather/core/air';
import type { PollenType } from '@weather/core/schema';
import type { Voice } from './voice';

const NAMES: Record<PollenType, MessageDescriptor> = {
  birch: msg({ message: 'Birch', context: 'pollen type' }),
  alder: msg({ message: 'Alder', context: 'pollen type' }),
  grass: msg({ message: 'Grass', context: 'pollen type' }),
  ragweed: msg({ message: 'Ragweed', context: 'pollen type' }),
  mugwort: msg({ message: 'Mugwort', context: 'pollen type' }),
  olive: msg({ message: 'Olive', context: 'pollen type' }),
};

const LEVELS: Record<PollenLevel, MessageDescriptor> = {
  none: msg({ message: 'None', context: 'pollen level' }),
  low: msg({ message: 'Low', context: 'pollen level' }),
  moderate: msg({ message: 'Moderate', context: 'pollen level' }),
  high: msg({ message: 'High', context: 'pollen level' }),
};

const VERDICTS: Record<PollenLevel, { all: MessageDescriptor; mine: MessageDescriptor }> = {
  none: { all: msg`No pollen expected today`, mine: msg`None of your allergens expected today` },
  low: { all: msg`Pollen is low today`, mine: msg`Your allergens are low today` },
  moderate: { all: msg`Pollen is moderate today`, mine: msg`Your allergens reach a moderate level today` },
  high: { all: msg`Pollen is high today`, mine: msg`Your allergens reach a high level today` },
};

export const pollenName = (voice: Voice, type: PollenType): string => voice.say(NAMES[type]);

export const pollenLevelName = (voice: Voice, level: PollenLevel): string => voice.say(LEVELS[level]);

export const pollenVerdictText = (voice: Voice, { level, personal }: PollenVerdict): string =>
  voice.say(VERDICTS[level][personal ? 'mine' : 'all']);
