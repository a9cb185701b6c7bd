import { testVoice } from '@test/voice';
import { fixedZone, HOUR_MS, localDate, MINUTE_MS, zoneFromName } from '@weather/core/time';
import {
  formatClock,
  formatClockRange,
  formatDate,
  formatDayClock,
  formatDayName,
  formatDuration,
  formatHour,
  formatMinuteOfDay,
  formatUpdated,
} from './times';

const voice = testVoice();
const UTC = fixedZone(0);
const at = (time) => Date.parse(`2026-06-11T${time}Z`);

test("days and clocks are the place's own, wherever the phone is", () => {
  const now = at('20:00');
  const auckland = zoneFromName('Pacific/Auckland', now);
  expect(formatDate(voice, localDate(auckland, now))).toMatch(/^Friday,? 12 June$/);
  expect(formatClock(voice, auckland, now)).toBe('08:00');
  expect(formatHour(voice, zoneFromName('Asia/Kolkata', now), at('06:00'))).toBe('11:30');
});

test('the clock follows the system, not the language', () => {
  expect(formatHour(testVoice({ region: 'US' }), UTC, at('15:00'))).toBe('15:00');
  expect(formatClock(voice, UTC, at('00:05'))).toBe('00:05');
  const twelve = testVoice({ region: 'US', hour12: true });
  expect(formatClock(twelve, UTC, at('15:00'))).toBe('3:00\u00a0PM');
  expect(formatClockRange(twelve, UTC, at('15:00'), at('18:30'))).toBe('3\u00a0PM–6:30\u00a0PM');
  expect(formatMinuteOfDay(testVoice({ hour12: true }), 12 * 60 + 30)).toBe('12:30\u00a0pm');
});

test('in Arabic hours come before minutes', () => {
  expect(formatClock(testVoice({ language: 'ar' }), UTC, at('14:05'))).toMatch(/^(14:05|١٤:٠٥)$/);
});

test('"Updated" is on the phone’s clock in Los Angeles, with the day when it is not today', () => {
  expect(formatUpdated(voice, at('20:00'), at('23:00'))).toBe('Updated 13:00');
  expect(formatUpdated(voice, at('05:00'), at('16:00'))).toBe('Updated Wed 22:00');
});

test('a day is named as a person would name it', () => {
  const names = ['2026-06-11', '2026-06-12', '2026-06-13'].map((date) =>
    formatDayName(voice, date, '2026-06-11'),
  );
  expect(names).toEqual(['Today', 'Tomorrow', 'Saturday']);
  expect(formatDayName(testVoice({ language: 'fr' }), '2026-06-13', '2026-06-11')).toBe('Samedi');
  expect(formatDayClock(voice, UTC, at('09:00') + 7 * 24 * HOUR_MS, at('08:00'))).toBe('18 Jun 09:00');
});

test('durations round to the minute', () => {
  const texts = [45, 179.7, 432].map((minutes) => formatDuration(voice, minutes * MINUTE_MS));
  expect(texts).toEqual(['45 min', '3 h', '7 h 12 min']);
});
