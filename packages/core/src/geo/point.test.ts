import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, duplicateKey, pointKey, truncateCoordinate } from '.';

test('coordinates are cut to four decimals, not rounded', () => {
  expect(pointKey({ latitude: 60.391_299, longitude: -5.322_099 })).toBe('60.3912,-5.322');
  expect(pointKey({ latitude: -0.000_01, longitude: 1e-7 })).toBe('0,0');
});

test('a coordinate that already has four decimals is unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1_800_000, max: 1_800_000 }),
      (n) => truncateCoordinate(n / 1e4) === n / 1e4,
    ),
    { numRuns: 2000 },
  );
});

test('places that round to the same two decimals are duplicates', () => {
  const key = (latitude) => duplicateKey({ latitude, longitude: 5.32 });
  expect(key(60.386)).toBe(key(60.394));
  expect(key(60.396)).not.toBe(key(60.394));
});

test('distance goes the short way over the date line', () => {
  expect(distanceKm({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 })).toBeCloseTo(
    111.2,
    1,
  );
});
