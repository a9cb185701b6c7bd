import { msg } from '@lingui/core/macro';
import { rainFigure, snowfallCm } from '@weather/core/advice';
import { endOf } from '@weather/core/forecast';
import type { Figure } from '@weather/core/math';
import type { Day, Hour, Zone } from '@weather/core/schema';
import { toMs } from '@weather/core/time';
import { fromDirection } from './compass';
import { conditionName } from './conditions';
import { formatQuantity, formatTemp } from './figures';
import { spokenRain } from './rain';
import { formatClockRange, formatDayName, formatHour } from './times';
import type { Voice } from './voice';

type Phrase = string | null | false | undefined;

/** Whole phrases, one after another, for a screen reader. */
export const spoken = (...phrases: Phrase[]): string => phrases.filter(Boolean).join(', ');

/** Whole phrases, side by side on a line. */
export const dotted = (...phrases: Phrase[]): string => phrases.filter(Boolean).join(' · ');

export function highAndLow(voice: Voice, highC: Figure, lowC: Figure): string | null {
  if (highC === null || lowC === null) return null;
  const high = formatTemp(voice, highC);
  const low = formatTemp(voice, lowC);
  return voice.say(msg({ message: `High ${high}, low ${low}`, comment: 'Temperatures' }));
}

export function gustsUpTo(voice: Voice, gustMs: Figure): string | null {
  const speed = formatQuantity(voice, 'wind', gustMs);
  return gustMs === null ? null : voice.say(msg`Gusts ${speed}`);
}

export const spokenDay = (voice: Voice, day: Day, today: string): string =>
  spoken(
    formatDayName(voice, day.date, today),
    day.partial && voice.say(msg`Rest of the day`),
    conditionName(voice, day.conditionCode),
    highAndLow(voice, day.maxC, day.minC),
    spokenRain(voice, rainFigure(day)),
  );

/** "15:00", or "12:00–18:00" for a longer step. */
export const periodName = (voice: Voice, zone: Zone, hour: Hour): string =>
  hour.spanHours === undefined
    ? formatHour(voice, zone, toMs(hour.time))
    : formatClockRange(voice, zone, toMs(hour.time), endOf(hour));

/** What falls in an entry: snow by its depth, and the rest as water. Null when nothing does. */
export function amountFalling(voice: Voice, hour: Hour): string | null {
  const depth = formatQuantity(voice, 'snow', snowfallCm(hour));
  if (snowfallCm(hour) > 0) return voice.say(msg`${depth} of snow`);
  return hour.precipMm ? formatQuantity(voice, 'precip', hour.precipMm) : null;
}

export function spokenHour(voice: Voice, zone: Zone, hour: Hour, isDay: boolean): string {
  const speed = formatQuantity(voice, 'wind', hour.windMs);
  return spoken(
    periodName(voice, zone, hour),
    conditionName(voice, hour.conditionCode, isDay),
    hour.tempC !== null && formatTemp(voice, hour.tempC),
    hour.precipProbPct !== null && spokenRain(voice, rainFigure(hour)),
    amountFalling(voice, hour),
    hour.windMs !== null && voice.say(msg`Wind ${speed}`),
    hour.windDirDeg !== null && fromDirection(voice, hour.windDirDeg),
  );
}
