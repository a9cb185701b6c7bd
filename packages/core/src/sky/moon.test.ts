import { expect, test } from 'vitest';
import { moonDay, moonLitSide, moonPhase, nextMoonPhase } from '.';
import { addDays, fixedZone, localDate, MINUTE_MS, toMs } from '../time';

const UTC = fixedZone(0);
const SYDNEY = { latitude: -33.87, longitude: 151.21 };
const SYDNEY_TIME = fixedZone(600);
// From the US Naval Observatory.
const FIRST_QUARTER = toMs('1990-01-04T10:40Z');
const FULL = toMs('1990-01-11T04:57Z');

test('at first quarter the moon is half lit: on the left in Sydney, on the right in Bergen', () => {
  const phase = moonPhase(SYDNEY_TIME, FIRST_QUARTER);
  expect(phase.name).toBe('firstQuarter');
  expect(phase.illumination).toBeCloseTo(0.5, 2);
  expect([moonLitSide(phase, SYDNEY.latitude), moonLitSide(phase, 60.39)]).toEqual(['left', 'right']);
  expect(moonLitSide({ waxing: false }, SYDNEY.latitude)).toBe('right');
});

test('a month goes through the eight phases in order, with one day for each principal phase', () => {
  const names = Array.from(
    { length: 29 },
    (_, day) => moonPhase(UTC, toMs(`${addDays('1990-01-02', day)}T12:00Z`)).name,
  );
  expect([...new Set(names)]).toEqual([
    'waxingCrescent',
    'firstQuarter',
    'waxingGibbous',
    'full',
    'waningGibbous',
    'lastQuarter',
    'waningCrescent',
    'new',
  ]);
  expect(names.filter((name) => name === 'full')).toHaveLength(1);
});

test('the full moon belongs to the place’s own day', () => {
  const evening = toMs('1990-01-11T20:00Z');
  expect(moonPhase(UTC, evening).name).toBe('full');
  expect(moonPhase(fixedZone(-480), evening).name).toBe('waningGibbous');
  expect(Math.abs(nextMoonPhase('full', FIRST_QUARTER) - FULL)).toBeLessThan(15 * MINUTE_MS);
});

test('rises and sets fall on the local date, alternate, and skip one day a month', () => {
  const dates = Array.from({ length: 30 }, (_, day) => addDays('2026-06-01', day));
  const days = dates.map((date) => moonDay(SYDNEY, SYDNEY_TIME, date).events);
  days.forEach((events, day) =>
    events.forEach(({ time }) => expect(localDate(SYDNEY_TIME, time)).toBe(dates[day])),
  );
  expect(days.flat().every((event, index, all) => event.rising !== all[index - 1]?.rising)).toBe(true);
  expect(days.filter((events) => !events.some(({ rising }) => rising))).toHaveLength(1);
});

test('the full moon of January stays up over Svalbard', () => {
  expect(moonDay({ latitude: 78.22, longitude: 15.65 }, UTC, '2026-01-03')).toEqual({
    events: [],
    polar: 'up',
  });
});
