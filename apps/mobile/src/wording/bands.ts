import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  dewPointBand,
  type DewPointBand,
  humidityBand,
  type HumidityBand,
  type PressureTrend,
  uvBand,
  type UvBand,
  windBand,
  type WindBand,
} from '@weather/core/advice';
import { conditionForCloud } from '@weather/core/conditions';
import type { Figure } from '@weather/core/math';
import { conditionName } from './conditions';
import type { Voice } from './voice';

const UV: Record<UvBand, MessageDescriptor> = {
  low: msg({ message: 'Low', context: 'UV index' }),
  moderate: msg({ message: 'Moderate', context: 'UV index' }),
  high: msg({ message: 'High', context: 'UV index' }),
  veryHigh: msg({ message: 'Very high', context: 'UV index' }),
  extreme: msg({ message: 'Extreme', context: 'UV index' }),
};

const HUMIDITY: Record<HumidityBand, MessageDescriptor> = {
  dry: msg({ message: 'Dry', context: 'humidity' }),
  moderate: msg({ message: 'Moderate', context: 'humidity' }),
  humid: msg({ message: 'Humid', context: 'humidity' }),
  veryHumid: msg({ message: 'Very humid', context: 'humidity' }),
};

const DEW_POINT: Record<DewPointBand, MessageDescriptor> = {
  crisp: msg({ message: 'Fresh', context: 'how the air feels' }),
  comfortable: msg({ message: 'Comfortable', context: 'how the air feels' }),
  sticky: msg({ message: 'Sticky', context: 'how the air feels' }),
  oppressive: msg({ message: 'Oppressive', context: 'how the air feels' }),
};

const WIND: Record<WindBand, MessageDescriptor> = {
  calm: msg({ message: 'Calm', context: 'wind' }),
  light: msg({ message: 'Light breeze', context: 'wind' }),
  breezy: msg({ message: 'Breezy', context: 'wind' }),
  strong: msg({ message: 'Strong wind', context: 'wind' }),
  gale: msg({ message: 'Gale', context: 'wind' }),
  storm: msg({ message: 'Storm force', context: 'wind' }),
};

const PRESSURE: Record<PressureTrend, MessageDescriptor> = {
  rising: msg({ message: 'Rising', context: 'air pressure' }),
  steady: msg({ message: 'Steady', context: 'air pressure' }),
  falling: msg({ message: 'Falling', context: 'air pressure' }),
};

const wordFor =
  <Band extends string>(words: Record<Band, MessageDescriptor>, bandOf: (value: number) => Band) =>
  (voice: Voice, value: Figure): string =>
    voice.say(value === null ? msg`No data` : words[bandOf(value)]);

/** The word that goes beside each figure. */
export const uvWord = wordFor(UV, uvBand);
export const humidityWord = wordFor(HUMIDITY, humidityBand);
export const dewPointWord = wordFor(DEW_POINT, dewPointBand);
export const windWord = wordFor(WIND, windBand);

export const pressureWord = (voice: Voice, trend: PressureTrend | null): string =>
  voice.say(trend === null ? msg`Trend unknown` : PRESSURE[trend]);

/** Named as by night, so that a clear sky is not called sunny after dark. */
export const cloudWord = (voice: Voice, cloudPct: Figure): string =>
  cloudPct === null ? voice.say(msg`No data`) : conditionName(voice, conditionForCloud(cloudPct), false);
