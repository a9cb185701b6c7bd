import { expect, test } from 'vitest';
import { airNow, pollenLevel, pollenOutlook, pollenOutranksAir, pollenVerdict } from '.';
import { POLLEN_TYPES } from '../schema';
import { cleanAir, TEST_NOW } from '../testing';
import { fixedZone, HOUR_MS } from '../time';

const outlook = (hours, allergens = [], now = TEST_NOW) =>
  pollenOutlook(cleanAir({ hours }), fixedZone(0), now, allergens);
const levels = ({ today, ahead }) => [today, ...ahead].map((day) => day?.level);

test.each([
  ...['birch', 'alder', 'olive', 'grass'].map((type) => [type, [0, 0.1, 9.9, 10, 49.5, 50]]),
  ...['ragweed', 'mugwort'].map((type) => [type, [0, 0.1, 4.9, 5, 19.5, 20]]),
])('%s has half-open levels', (type, grains) => {
  expect(grains.map((count) => pollenLevel(type, count))).toEqual([
    'none',
    'low',
    'low',
    'moderate',
    'moderate',
    'high',
  ]);
});

test('all null is not available, and all zero is none', () => {
  expect(outlook(Object.fromEntries(POLLEN_TYPES.map((type) => [type, null])))).toBeNull();
  expect(pollenVerdict(outlook({}))).toMatchObject({ level: 'none', personal: false });
});

test('a day’s level is its peak hour, and today counts only the hours to come', () => {
  const hours = (index) => ({ birch: { 1: 80, 6: 12, 28: 55, 52: 2 }[index] ?? 0 });
  expect(levels(outlook(hours)[0])).toEqual(['high', 'high', 'low', 'none']);
  expect(outlook(hours, [], TEST_NOW + 2 * HOUR_MS)[0].today).toEqual({
    date: '2026-05-04',
    peak: 12,
    level: 'moderate',
  });
});

test('a day that the model leaves at dawn is left out', () => {
  expect(levels(outlook((index) => ({ birch: index < 46 ? 0 : null }))[0])).toEqual(['none', 'none']);
});

test('my allergens come first and alone decide the verdict', () => {
  const hours = { birch: 90, grass: 12, mugwort: 6 };
  const mine = outlook(hours, ['mugwort', 'grass', 'olive']);
  expect(mine.map(({ type }) => type)).toEqual(['grass', 'mugwort', 'olive', 'birch', 'alder', 'ragweed']);
  expect(pollenVerdict(mine)).toEqual({ level: 'moderate', types: ['grass', 'mugwort'], personal: true });
  expect(pollenVerdict(outlook(hours))).toEqual({ level: 'high', types: ['birch'], personal: false });
});

test('an allergen without figures never passes for none', () => {
  expect(pollenVerdict(outlook({ olive: null }, ['olive', 'birch']))).toBeNull();
});

test.each([
  [{ birch: 50 }, [], true],
  [{ birch: 20 }, [], false],
  [{ birch: 20 }, ['birch'], true],
  [{ birch: 90 }, ['grass'], false],
  [{ birch: 90, aqiEu: 65 }, ['birch'], false],
])('with %o and the allergens %o, pollen leading is %s', (hours, allergens, leads) => {
  const air = airNow(cleanAir({ hours }), 'eu', TEST_NOW);
  expect(pollenOutranksAir(pollenVerdict(outlook(hours, allergens)), air)).toBe(leads);
});
