import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type ConditionCode, type ConditionTraits, traitsOf } from '@weather/core/conditions';
import type { Voice } from './voice';

type ByIntensity = Record<ConditionTraits['intensity'], MessageDescriptor>;

const STEADY: Record<'rain' | 'sleet' | 'snow', ByIntensity> = {
  rain: { light: msg`Light rain`, moderate: msg`Rain`, heavy: msg`Heavy rain` },
  sleet: {
    light: msg({ message: 'Light sleet', comment: 'Sleet is rain and snow mixed' }),
    moderate: msg({ message: 'Sleet', comment: 'Sleet is rain and snow mixed' }),
    heavy: msg({ message: 'Heavy sleet', comment: 'Sleet is rain and snow mixed' }),
  },
  snow: { light: msg`Light snow`, moderate: msg`Snow`, heavy: msg`Heavy snow` },
};

const SHOWERS: typeof STEADY = {
  rain: { light: msg`Light showers`, moderate: msg`Showers`, heavy: msg`Heavy showers` },
  sleet: { light: msg`Sleet showers`, moderate: msg`Sleet showers`, heavy: msg`Heavy sleet showers` },
  snow: { light: msg`Snow showers`, moderate: msg`Snow showers`, heavy: msg`Heavy snow showers` },
};

const THUNDER = { rain: msg`Thunderstorm`, sleet: msg`Sleet and thunder`, snow: msg`Snow and thunder` };

function describe(code: ConditionCode, isDay: boolean): MessageDescriptor {
  const { falls, intensity, showers, thunder } = traitsOf(code);
  if (falls === 'ice') return msg`Freezing rain`;
  if (falls) return thunder ? THUNDER[falls] : (showers ? SHOWERS : STEADY)[falls][intensity];
  if (code === 'clearsky') return isDay ? msg`Sunny` : msg`Clear sky`;
  if (code === 'fair') return isDay ? msg`Mostly sunny` : msg`Mostly clear`;
  if (code === 'partlycloudy') return msg`Partly cloudy`;
  return code === 'fog' ? msg`Fog` : msg`Cloudy`;
}

/** "Light rain". A whole day's condition is named as by day. */
export const conditionName = (voice: Voice, code: ConditionCode | null, isDay = true): string =>
  voice.say(code === null ? msg`Conditions unknown` : describe(code, isDay));
