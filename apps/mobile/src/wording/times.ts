import { msg } from '@lingui/core/macro';
import type { Zone } from '@weather/core/schema';
import { daysBetween, localDate, MINUTE_MS, wallClock } from '@weather/core/time';
import { formatNumber, GAP } from './figures';
import { numberFormat, wallClockFormat } from './formats';
import type { Voice } from './voice';

type Width = 'long' | 'short';

/** From this many days away, a weekday alone no longer says which day is meant. */
const WEEK_DAYS = 7;

function clockText(voice: Voice, clock: Date, withMinutes: boolean): string {
  if (voice.hour12) {
    const minutes = withMinutes ? ({ minute: '2-digit' } as const) : {};
    return wallClockFormat(voice.locale, { hour: 'numeric', hourCycle: 'h12', ...minutes })
      .format(clock)
      .replace(/\s/g, '\u00a0');
  }
  // Left to a phone's Intl, midnight can come out as 24:00.
  const twoDigits = numberFormat(voice.locale, { minimumIntegerDigits: 2 });
  return `${twoDigits.format(clock.getUTCHours())}:${twoDigits.format(clock.getUTCMinutes())}`;
}

/** The place's clock: "15:00" or "3:00 PM". */
export const formatClock = (voice: Voice, zone: Zone, ms: number | null): string =>
  ms === null ? GAP : clockText(voice, wallClock(zone, ms), true);

/** The same where room is short: "15:00", "3 PM", "3:30 PM". */
export function formatHour(voice: Voice, zone: Zone, ms: number): string {
  const clock = wallClock(zone, ms);
  return clockText(voice, clock, clock.getUTCMinutes() !== 0);
}

export const formatMinuteOfDay = (voice: Voice, minute: number): string =>
  clockText(voice, new Date(minute * MINUTE_MS), true);

export function formatClockRange(voice: Voice, zone: Zone, fromMs: number, toMs: number): string {
  const from = formatHour(voice, zone, fromMs);
  const to = formatHour(voice, zone, toMs);
  return voice.say(msg({ message: `${from}–${to}`, comment: 'From one clock time to another' }));
}

export const formatWeekday = (voice: Voice, date: string, width: Width = 'long'): string =>
  wallClockFormat(voice.locale, { weekday: width }).format(new Date(date));

/** "Today", "Tomorrow" or the weekday, as a heading. */
export function formatDayName(voice: Voice, date: string, today: string, width: Width = 'long'): string {
  const daysAhead = daysBetween(today, date);
  if (daysAhead === 0) return voice.say(msg`Today`);
  if (daysAhead === 1 && width === 'long') return voice.say(msg`Tomorrow`);
  const weekday = formatWeekday(voice, date, width);
  return weekday.charAt(0).toUpperCase() + weekday.slice(1);
}

/** "Friday 12 June" or "12 Jun". */
export const formatDate = (voice: Voice, date: string, width: Width = 'long'): string =>
  wallClockFormat(voice.locale, {
    day: 'numeric',
    month: width,
    ...(width === 'long' && { weekday: 'long' }),
  }).format(new Date(date));

/** The clock alone today, and with the day otherwise: "Fri 15:00". */
export function formatDayClock(voice: Voice, zone: Zone, ms: number, now: number): string {
  const time = formatClock(voice, zone, ms);
  const date = localDate(zone, ms);
  const daysAway = Math.abs(daysBetween(localDate(zone, now), date));
  if (daysAway === 0) return time;
  const day = daysAway < WEEK_DAYS ? formatWeekday(voice, date, 'short') : formatDate(voice, date, 'short');
  return voice.say(msg({ message: `${day} ${time}`, comment: 'A weekday or date, and a clock time' }));
}

/** The phone's own clock, for things that happened on it. */
export function phoneZone(...instants: number[]): Zone {
  const offsets = [...instants]
    .sort((a, b) => a - b)
    .map((ms) => ({ from: new Date(ms).toISOString(), minutes: -new Date(ms).getTimezoneOffset() }));
  return { name: 'phone', offsets };
}

export function formatUpdated(voice: Voice, ms: number, now: number): string {
  const time = formatDayClock(voice, phoneZone(ms, now), ms, now);
  return voice.say(
    msg({ message: `Updated ${time}`, comment: 'When the data is from: "14:05" or "Fri 14:05"' }),
  );
}

/** To the minute: "7 h 12 min", "3 h", "45 min". */
export function formatDuration(voice: Voice, ms: number): string {
  const total = Math.round(Math.abs(ms) / MINUTE_MS);
  const hours = formatNumber(voice, Math.floor(total / 60));
  const minutes = formatNumber(voice, total % 60);
  if (total < 60) return voice.say(msg({ message: `${minutes} min`, context: 'duration' }));
  if (total % 60 === 0) return voice.say(msg({ message: `${hours} h`, context: 'duration' }));
  return voice.say(msg({ message: `${hours} h ${minutes} min`, context: 'duration' }));
}
