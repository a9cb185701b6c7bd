import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasAlmostNoTide, seaState, tideAt, tideNow, tideTable, turningPoints } from '.';
import { round } from '../math';
import { regularTide, TEST_NOW } from '../testing';
import { fixedZone, HOUR_MS, MINUTE_MS, toInstant, toMs } from '../time';

const at = (hours) => TEST_NOW + hours * HOUR_MS;
const hourly = (heights) => heights.map((heightM, hour) => ({ time: toInstant(at(hour)), heightM }));
const turn = (hours, type, heightM) => ({ time: toInstant(at(hours)), type, heightM });

describe('turning points', () => {
  test('of an hourly lunar tide in centimetres are within 5 minutes and 2 cm', () => {
    const halfPeriod = 6.21;
    fc.assert(
      fc.property(
        fc.integer({ min: 120, max: 300 }),
        fc.integer({ min: 1, max: 4 }),
        (minutes, amplitude) => {
          const height = (hour) =>
            round(amplitude * Math.cos(((hour - minutes / 60) / halfPeriod) * Math.PI), 2);
          const turns = turningPoints(hourly(Array.from({ length: 26 }, (_, hour) => height(hour))));
          expect(turns.map(({ type }) => type)).toEqual(['high', 'low', 'high', 'low']);
          turns.forEach(({ time, heightM }, index) => {
            expect(Math.abs(toMs(time) - at(minutes / 60 + index * halfPeriod))).toBeLessThan(5 * MINUTE_MS);
            expect(Math.abs(Math.abs(heightM) - amplitude)).toBeLessThan(0.02);
          });
        },
      ),
    );
  });

  test('sit in the middle of a level run, and ignore wiggles and the ends', () => {
    expect(turningPoints(hourly([0, 0.3, 0.29, 0.5, 0.6, 0.6, 0.6, 0.5, 0.2]))).toEqual([
      turn(5, 'high', 0.6),
    ]);
    expect(turningPoints(hourly([0.1, 0.11, 0.1, 0.11, 0.1]))).toEqual([]);
    expect(turningPoints([])).toEqual([]);
  });
});

describe('the tide now', () => {
  const tide = regularTide({ highAt: at(6) + 12 * MINUTE_MS });

  test('turns at the high’s own minute, between two samples', () => {
    expect(tideNow(tide, at(6) + 11 * MINUTE_MS)).toMatchObject({
      rising: true,
      next: { type: 'high', heightM: 2 },
    });
    expect(tideNow(tide, at(6) + 12 * MINUTE_MS)).toMatchObject({
      rising: false,
      heightM: 2,
      next: { type: 'low' },
    });
    expect(tideAt(tide, at(3.2)).heightM).toBeCloseTo(1, 1);
  });

  test('follows the curve between two highs', () => {
    const double = {
      points: hourly([0, 1.5, 2, 1.9, 1.8, 1.9, 2.1, 1.5, 0]),
      extremes: [turn(0, 'low', 0), turn(2, 'high', 2), turn(6, 'high', 2.1), turn(8, 'low', 0)],
    };
    expect(tideNow(double, at(3.5))).toMatchObject({ rising: false, next: null });
    expect(tideNow(double, at(4.5))).toMatchObject({ rising: true, next: { heightM: 2.1 } });
  });

  test('is unknown outside the curve', () => {
    expect([tideNow(tide, at(-13)), tideNow(tide, at(200))]).toEqual([null, null]);
  });

  test('is almost none under 20 cm, even with a surge in the week', () => {
    const baltic = regularTide({ rangeM: 0.1 });
    baltic.extremes[5].heightM = 0.6;
    expect(tideNow(baltic, TEST_NOW)).toEqual({ kind: 'almostNone' });
    expect(hasAlmostNoTide({ extremes: [] })).toBe(true);
    expect(hasAlmostNoTide(regularTide({ rangeM: 0.3 }))).toBe(false);
  });
});

test('the table has seven local days, and no day that the curve leaves unfinished', () => {
  const honolulu = fixedZone(-600);
  const week = tideTable(regularTide(), honolulu, TEST_NOW);
  expect(week.map(({ date }) => date.slice(8))).toEqual(['03', '04', '05', '06', '07', '08', '09']);
  expect(week[1].extremes.map(({ time }) => toMs(time))).toEqual([at(6), at(12), at(18), at(24)]);
  expect(tideTable(regularTide(), honolulu, at(5 * 24)).map(({ date }) => date.slice(8))).toEqual([
    '08',
    '09',
    '10',
  ]);
});

test('the sea state follows the WMO’s heights', () => {
  expect([0.1, 0.5, 1.25, 1.3, 4, 6, 6.1].map(seaState)).toEqual([
    'calm',
    'smooth',
    'slight',
    'moderate',
    'rough',
    'veryRough',
    'high',
  ]);
});
