import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nearestTown, zoneAt } from '.';

const NOW = Date.parse('2026-06-11T20:00Z');
const at = (latitude, longitude) => ({ latitude, longitude });

describe('zoneAt', () => {
  it.each([
    ['Bergen', 60.39, 5.32, 'Europe/Oslo'],
    ['Kolkata', 22.57, 88.36, 'Asia/Kolkata'],
    ['Tornio, on the Swedish border', 65.848, 24.147, 'Europe/Helsinki'],
    ['Haparanda, across the river', 65.835, 24.137, 'Europe/Stockholm'],
    ['the Sahara', 24, 3, 'Africa/Algiers'],
    ['the open Pacific', -40, -120, 'Etc/GMT+8'],
  ])('knows %s', (_, latitude, longitude, name) => {
    expect(zoneAt(at(latitude, longitude), NOW).name).toBe(name);
  });

  it('lists the clock changes ahead, and moves on with the date', () => {
    const changes = (now) => zoneAt(at(52.52, 13.4), now).offsets.slice(1);
    expect(changes(NOW)[0]).toEqual({ from: '2026-10-25T01:00:00Z', minutes: 60 });
    expect(changes(Date.parse('2026-12-01'))[0]).toEqual({ from: '2027-03-28T01:00:00Z', minutes: 120 });
  });

  it('answers anywhere', () => {
    const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => zoneAt(at(lat, lon), NOW).offsets.length > 0),
    );
  });
});

describe('nearestTown', () => {
  it.each([
    [60.39, 5.32, 'Bergen'],
    [51.51, -0.13, 'London'],
    [48.86, 2.35, 'Paris'],
    [46.02, 7.75, 'Zermatt'],
    [40.71, -74.01, 'New York City'],
  ])('names %d, %d after %s', (latitude, longitude, name) => {
    expect(nearestTown(at(latitude, longitude))?.name).toBe(name);
  });

  it('has no name for the open ocean', () => {
    expect(nearestTown(at(-40, -120))).toBeNull();
  });
});
