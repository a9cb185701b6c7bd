import { distanceKm } from '@weather/core/geo';
import { turnBetween } from '@weather/core/math';
import { expect, it } from 'vitest';
import { shoreNear } from '.';

const shoreAt = (latitude, longitude) => shoreNear({ latitude, longitude }, 10);

it.each([
  ['Ocean Beach, San Francisco', 37.76, -122.505, 270],
  ['Miami Beach, with a creek behind it', 25.82, -80.123, 95],
  ['Brighton', 50.825, -0.15, 195],
])('knows that %s faces the open sea', (_, latitude, longitude, bearingDeg) => {
  const shore = shoreAt(latitude, longitude);
  expect(Math.abs(turnBetween(shore.seawardBearingDeg, bearingDeg))).toBeLessThan(15);
  expect(shore.sheltered).toBe(false);
});

it.each([
  ['Bergen', 60.39, 5.32],
  ['Southampton', 50.9, -1.4],
  ['Seattle', 47.61, -122.33],
])('knows that %s is sheltered', (_, latitude, longitude) => {
  expect(shoreAt(latitude, longitude).sheltered).toBe(true);
});

it.each([
  [30, -40],
  [0, 180],
  [0, -179.99],
])('finds open sea and no beach at %d, %d', (latitude, longitude) => {
  expect(shoreAt(latitude, longitude)).toMatchObject({ seawardBearingDeg: null, sheltered: false });
});

it('finds the same shore from both sides of the date line', () => {
  const [west, east] = [179.9999, -179.9999].map((longitude) => shoreAt(-16.85, longitude).at);
  expect(distanceKm(west, east)).toBeLessThan(0.1);
  expect(distanceKm(west, { latitude: -16.85, longitude: 180 })).toBeGreaterThan(1);
});
