import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  atLocalTime,
  dayBounds,
  HOUR_MS,
  localDate,
  localHour,
  toInstant,
  toMs,
  weekdayOf,
  zoneFromName,
} from '.';

const JANUARY = toMs('2026-01-15T00:00:00Z');
const zone = (name) => zoneFromName(name, JANUARY);
const berlin = zone('Europe/Berlin');
const lengthOf = (inZone, date) => (dayBounds(inZone, date).to - dayBounds(inZone, date).from) / HOUR_MS;

test('today is the place’s own day, wherever the phone is', () => {
  const now = toMs('2026-06-11T20:00:00Z');
  expect(localDate(zone('Pacific/Auckland'), now)).toBe('2026-06-12');
  expect(localHour(zone('Pacific/Auckland'), now)).toBe(8);
  expect(weekdayOf('2026-06-12')).toBe(5);
});

test('a zone lists the year’s clock changes to the minute', () => {
  expect(berlin.offsets.slice(1)).toEqual([
    { from: '2026-03-29T01:00:00Z', minutes: 120 },
    { from: '2026-10-25T01:00:00Z', minutes: 60 },
  ]);
});

test('a zone read in January puts 00:30 in May on the right day', () => {
  expect(localDate(berlin, toMs('2026-05-09T22:30:00Z'))).toBe('2026-05-10');
});

test('whole UTC hours fall at half past in Kolkata', () => {
  expect(localHour(zone('Asia/Kolkata'), toMs('2026-03-01T06:00:00Z'))).toBe(11.5);
});

test('days of 23 and 25 hours', () => {
  expect(lengthOf(berlin, '2026-03-29')).toBe(23);
  expect(lengthOf(berlin, '2026-10-25')).toBe(25);
});

test('a repeated clock time is the first, and a skipped one comes after the jump', () => {
  expect(toInstant(atLocalTime(berlin, '2026-10-25', 150))).toBe('2026-10-25T00:30:00Z');
  expect(toInstant(atLocalTime(berlin, '2026-03-29', 150))).toBe('2026-03-29T01:30:00Z');
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const santiago = zone('America/Santiago');
  expect(localHour(santiago, dayBounds(santiago, '2026-09-06').from)).toBe(1);
});

test.each([
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Africa/Casablanca',
])('every day of the year in %s starts and ends where the runtime says', (timeZone) => {
  const place = zone(timeZone);
  const { format } = new Intl.DateTimeFormat('sv', { timeZone });
  for (let day = 0; day < 360; day++) {
    const date = addDays('2026-01-15', day);
    const { from, to } = dayBounds(place, date);
    expect([format(from), format(to - 1), format(to)]).toEqual([date, date, addDays(date, 1)]);
  }
});

test('any instant lies inside its own local day', () => {
  fc.assert(
    fc.property(fc.integer({ min: JANUARY, max: JANUARY + 8760 * HOUR_MS }), (ms) => {
      const { from, to } = dayBounds(berlin, localDate(berlin, ms));
      return from <= ms && ms < to;
    }),
  );
});
