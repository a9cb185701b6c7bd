import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type Danger, type DangerKind, isWorthGoing, type Outing } from '@weather/core/activities';
import type { WeatherNow } from '@weather/core/forecast';
import { daysBetween, localDate } from '@weather/core/time';
import { formatClockRange, formatDayName, formatHour } from './times';
import type { Voice } from './voice';

type Clock = Pick<WeatherNow, 'zone' | 'now'>;

/** The best window with its day, or that the day has no good one. */
export function windowLine(voice: Voice, outing: Outing, { zone, now }: Clock): string {
  const today = localDate(zone, now);
  const daysAhead = daysBetween(today, outing.date);
  if (!isWorthGoing(outing)) {
    if (daysAhead === 0) return voice.say(msg`No good time today`);
    return voice.say(daysAhead === 1 ? msg`No good time tomorrow` : msg`No good time that day`);
  }
  const day = formatDayName(voice, outing.date, today);
  const hours = formatClockRange(voice, zone, outing.from, outing.to);
  return voice.say(
    outing.isRough
      ? msg({ message: `${day}, about ${hours}`, comment: 'Friday, about 10:00–13:00' })
      : msg({ message: `${day} ${hours}`, comment: 'Tomorrow 10:00–13:00' }),
  );
}

const DANGERS_AT: Record<DangerKind, (time: string) => MessageDescriptor> = {
  thunder: (time) => msg`Thunder around ${time}`,
  ice: (time) => msg`Freezing rain around ${time}`,
  wind: (time) => msg`Dangerous wind around ${time}`,
  heavyRain: (time) => msg`Heavy rain around ${time}`,
  snow: (time) => msg`Heavy snow around ${time}`,
  heat: (time) => msg`Dangerous heat around ${time}`,
  cold: (time) => msg`Dangerous cold around ${time}`,
  airQuality: (time) => msg`Unsafe air around ${time}`,
  sea: (time) => msg`Dangerous sea around ${time}`,
  offshoreWind: (time) => msg`Strong offshore wind around ${time}`,
};

/** A danger on the same day as a window. */
export const dangerLine = (voice: Voice, { kind, from }: Danger, { zone }: Clock): string =>
  voice.say(DANGERS_AT[kind](formatHour(voice, zone, from)));
