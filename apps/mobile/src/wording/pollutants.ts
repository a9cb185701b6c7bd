import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Pollutant } from '@weather/core/schema';
import type { Voice } from './voice';

/** The same in every language. */
export const POLLUTANT_SYMBOLS: Record<Pollutant, string> = {
  pm25: 'PM2.5',
  pm10: 'PM10',
  o3: 'O₃',
  no2: 'NO₂',
  so2: 'SO₂',
  co: 'CO',
};

const NAMES: Record<Pollutant, MessageDescriptor> = {
  pm25: msg`Fine particles`,
  pm10: msg`Coarse particles`,
  o3: msg`Ozone`,
  no2: msg`Nitrogen dioxide`,
  so2: msg`Sulphur dioxide`,
  co: msg`Carbon monoxide`,
};

const LEADING: Record<Pollutant, MessageDescriptor> = {
  pm25: msg`Fine particles, as from smoke and engines, are the main pollutant this hour.`,
  pm10: msg`Coarse particles, such as dust, are the main pollutant this hour.`,
  o3: msg`Ozone, which builds up in sunshine, is the main pollutant this hour.`,
  no2: msg`Nitrogen dioxide, mostly from traffic, is the main pollutant this hour.`,
  so2: msg`Sulphur dioxide, as from industry and ships, is the main pollutant this hour.`,
  co: msg`Carbon monoxide, as from fires and engines, is the main pollutant this hour.`,
};

export const pollutantName = (voice: Voice, pollutant: Pollutant): string => voice.say(NAMES[pollutant]);

export const leadingPollutantText = (voice: Voice, pollutant: Pollutant): string =>
  voice.say(LEADING[pollutant]);
