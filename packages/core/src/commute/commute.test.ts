import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { nextDeparture, tripOutlook } from '.';
import { QUARTER_MS } from '../forecast';
import { fineWeather } from '../testing';
import { HOUR_MS, toInstant, toMs, zoneFromName } from '../time';

const LONDON = { latitude: 51.5, longitude: -0.12 };
const at = (clock) => toMs(`2026-05-04T${clock}:00Z`);
const TRIP = {
  id: 'a',
  placeId: 'b',
  weekdays: [1, 2, 3, 4, 5],
  minuteOfDay: 480,
  lengthMinutes: 30,
  mode: 'walk',
};
const RAIN = { precipMm: 1.5, precipProbPct: 90, conditionCode: 'rain' };

/** Seen at 07:00 for a trip at 08:00. `hours` is by the clock's hour, and `quarters` runs from 07:00. */
function outlook({
  hours = {},
  all = {},
  quarters = [],
  trip = {},
  now = at('07:00'),
  leaves = '08:00',
  ...more
}) {
  const weather = fineWeather({
    now,
    hours: (_, ms) => ({ ...all, ...hours[(ms - at('00:00')) / HOUR_MS] }),
    nowcast: quarters.map((precipMm, i) => ({
      time: toInstant(at('07:00') + i * QUARTER_MS),
      precipMm,
      snow: false,
    })),
    ...more,
  });
  return tripOutlook(weather, LONDON, { ...TRIP, ...trip }, at(leaves));
}

describe('the next departure', () => {
  const berlin = zoneFromName('Europe/Berlin', toMs('2026-10-01T00:00:00Z'));
  const next = (now) => nextDeparture(TRIP, berlin, toMs(now));

  test('shows from the evening before, on the place’s clock, through a clock change', () => {
    expect(next('2026-10-22T17:00:00Z')).toBe(toMs('2026-10-23T06:00:00Z'));
    expect(next('2026-10-25T18:00:00Z')).toBe(toMs('2026-10-26T07:00:00Z'));
  });

  test('is absent once it has left, and before a day off', () => {
    expect([next('2026-10-22T06:01:00Z'), next('2026-10-23T18:00:00Z')]).toEqual([undefined, undefined]);
  });
});

describe('the verdict', () => {
  test('a fine morning', () =>
    expect(outlook({})).toEqual({ concerns: [], dark: false, tempC: 15, better: null }));

  test('a trip that ends after sunset is dark', () => expect(outlook({ leaves: '19:15' }).dark).toBe(true));

  test('frost needs a cold road that is wet, or not known to be dry', () => {
    const cold = { all: { tempC: 0.5 } };
    expect(outlook({ ...cold, hours: { 3: { ...RAIN, tempC: 3 } } }).concerns).toEqual(['frost']);
    expect(outlook({ ...cold, pastHours: [] }).concerns).toEqual(['frost']);
    expect(outlook(cold).concerns).toEqual([]);
    expect(outlook({ hours: { 3: RAIN } }).concerns).toEqual([]);
  });

  test('gusts of 15 m/s matter only on a bicycle', () => {
    const concerns = (mode) => outlook({ all: { gustMs: 15 }, trip: { mode } }).concerns;
    expect(['cycle', 'walk', 'drive'].map(concerns)).toEqual([['gusty'], [], []]);
  });

  test('missing data is not called dry', () => {
    const unknown = { precipMm: null, precipProbPct: null, conditionCode: null };
    expect(outlook({ hours: { 8: unknown } })).toMatchObject({ concerns: null, better: null });
    expect(outlook({ hours: { 7: RAIN, 8: RAIN, 9: unknown } }).better).toBeNull();
  });
});

describe('a better time', () => {
  test.each([
    [[0, 0, 0, 0, 0, 1, 1, 1], { timing: 'by', time: at('07:45') }],
    [[1, 0, 0, 0, 1, 1, 1, 1], { timing: 'at', time: at('07:30') }],
    [[1, 1, 1, 1, 1, 0, 0, 0], { timing: 'wait', time: at('08:15') }],
  ])('quarters of %j give a clock time', (quarters, better) => {
    expect(outlook({ quarters })).toMatchObject({ concerns: ['rain'], better });
  });

  test('hourly data gives only a whole hour', () => {
    expect(outlook({ hours: { 8: RAIN, 9: RAIN } }).better).toEqual({ timing: 'hourEarlier', gain: 'drier' });
  });

  test('six-hour steps give none', () => {
    const hourly = [0, 6].map((h) => ({
      ...fineWeather().hours[0],
      time: toInstant(at('02:00') + h * HOUR_MS),
      spanHours: 6,
      ...(h && RAIN),
    }));
    expect(outlook({ hourly, pastHours: [] })).toMatchObject({ concerns: ['rain'], better: null });
  });

  test('a driver shifts for a storm, not for rain', () => {
    const drive = { trip: { mode: 'drive' } };
    expect(outlook({ ...drive, hours: { 8: RAIN } }).better).toBeNull();
    const storm = { ...RAIN, conditionCode: 'rainandthunder' };
    expect(outlook({ ...drive, hours: { 7: storm, 8: storm, 9: RAIN } })).toMatchObject({
      concerns: ['thunder'],
      better: { timing: 'hourLater', gain: 'safer' },
    });
  });

  test('staying dry is never bought with a gale', () => {
    expect(outlook({ hours: { 7: { gustMs: 25 }, 8: RAIN, 9: RAIN } }).better).toBeNull();
  });

  test('a named time is still to come, within an hour, and dry all the way', () => {
    const wetness = fc.array(fc.constantFrom(0, 0, 1), { minLength: 8, maxLength: 8 });
    fc.assert(
      fc.property(
        wetness,
        fc.integer({ min: 0, max: 59 }),
        fc.integer({ min: 5, max: 60 }),
        (quarters, minute, lengthMinutes) => {
          const now = at('07:00') + minute * 60_000;
          const time = outlook({ quarters, now, trip: { lengthMinutes } }).better?.time;
          if (time === undefined) return;
          expect(time).toBeGreaterThanOrEqual(now);
          expect(Math.abs(time - at('08:00'))).toBeLessThanOrEqual(HOUR_MS);
          const [first, count] = [(time - at('07:00')) / QUARTER_MS, Math.ceil(lengthMinutes / 15)];
          expect(quarters.slice(first, first + count)).toEqual(Array(count).fill(0));
        },
      ),
    );
  });
});
