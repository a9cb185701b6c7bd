import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  airNow,
  aqiBand,
  aqiPosition,
  cleanestHours,
  hourlyIndex,
  indexFromPollutants,
  leadingPollutant,
  pollutantIndex,
} from '.';
import { POLLUTANTS } from '../schema';
import { cleanAir, cleanAirHour, TEST_NOW } from '../testing';
import { fixedZone, HOUR_MS } from '../time';

const UTC = fixedZone(0);
const NOTHING = Object.fromEntries(POLLUTANTS.map((pollutant) => [pollutant, null]));
const inHours = (hours) => TEST_NOW + hours * HOUR_MS;

test.each([
  ['eu', [0, 20, 20.4, 20.5, 40, 60, 80, 90, 100, 101, 400], [0, 0, 0, 1, 1, 2, 3, 4, 4, 5, 5]],
  ['us', [50, 51, 90, 100, 101, 150, 151, 200, 201, 300, 301, 700], [0, 1, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5]],
])('%s bands apply to the number as shown, and an edge belongs to the lower one', (scale, indices, bands) => {
  expect(indices.map((index) => aqiBand(index, scale))).toEqual(bands);
});

test('the dial gives each band a sixth, and stops at its end', () => {
  expect([0, 25, 150, 250, 900].map((index) => aqiPosition(index, 'us') * 6)).toEqual([0, 0.5, 3, 4.5, 6]);
});

describe('the index from pollutants', () => {
  test('is the worst one’s, which differs by scale', () => {
    const values = cleanAirHour({ pm25: 12, no2: 60 });
    expect([indexFromPollutants(values, 'eu'), leadingPollutant(values, 'eu')]).toEqual([60, 'no2']);
    expect([indexFromPollutants(values, 'us'), leadingPollutant(values, 'us')]).toEqual([56, 'pm25']);
  });

  test('goes on past the table, and is a gap with nothing to go by', () => {
    expect(pollutantIndex('pm25', 190, 'eu')).toBe(120);
    expect(indexFromPollutants({ ...NOTHING, co: 9000 }, 'eu')).toBeNull();
    expect(leadingPollutant(NOTHING, 'us')).toBeNull();
  });

  test('never falls as a pollutant rises', () => {
    const amount = fc.nat(20_000).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(
        fc.constantFrom(...POLLUTANTS),
        fc.constantFrom('eu', 'us'),
        amount,
        amount,
        (name, scale, a, more) => pollutantIndex(name, a + more, scale) >= pollutantIndex(name, a, scale),
      ),
    );
  });

  test('falls back to the reported one for an hour without pollutants', () => {
    expect(hourlyIndex(cleanAirHour({ ...NOTHING, aqiUs: 80 }), 'us')).toBe(80);
  });
});

describe('the air now', () => {
  test('keeps a US index of 165 beside a PM2.5 of 4.1, and tells this hour apart', () => {
    expect(airNow(cleanAir({ hours: { aqiUs: 165, pm25: 4.1 } }), 'us', TEST_NOW)).toMatchObject({
      reading: { index: 165, band: 3 },
      thisHour: { index: 23, band: 0 },
    });
    expect(airNow(cleanAir(), 'us', TEST_NOW).thisHour).toBeNull();
  });

  test('moves on through cached hours, and ends with them', () => {
    const air = cleanAir({ hours: (index) => ({ aqiEu: index }) });
    expect(airNow(air, 'eu', inHours(11.5)).reading.index).toBe(11);
    expect(airNow(air, 'eu', inHours(96))).toBeNull();
  });

  test('names when the next day’s worst band starts, if it calls for care', () => {
    const worsens = (indices) =>
      airNow(cleanAir({ hours: (index) => ({ aqiEu: indices[index] ?? 10 }) }), 'eu', TEST_NOW).worsens;
    expect(worsens({ 2: 45, 5: 65, 6: 70, 30: 110 })).toEqual({ from: inHours(5), band: 3 });
    expect(worsens({ 2: 35 })).toBeNull();
    expect(worsens({ 0: 65, 5: 70 })).toBeNull();
  });
});

describe('the cleanest hours', () => {
  const cleanest = (hours, scale = 'eu', zone = UTC) =>
    cleanestHours(cleanAir({ hours }).hours.slice(0, 25), scale, zone);

  test('are waking hours on the place’s clock, even when the night is cleaner', () => {
    const hours = (index) => ({ aqiEu: index >= 17 && index < 20 ? 5 : index >= 6 && index < 9 ? 25 : 50 });
    expect(cleanest(hours)).toEqual({ kind: 'window', from: inHours(6), to: inHours(9), band: 1 });
    expect(cleanest(hours, 'eu', fixedZone(330)).from).toBe(inHours(17));
  });

  test('follow each hour’s pollutants, not the trailing US average', () => {
    const hours = (index) => ({ aqiUs: 100 + index, pm25: index >= 4 && index < 7 ? 3 : 40 });
    expect(cleanest(hours, 'us')).toMatchObject({ from: inHours(4), band: 0 });
  });

  test('are not named in steady air, nor across a gap', () => {
    expect(cleanest((index) => ({ aqiEu: 14 + (index % 4) }))).toEqual({ kind: 'steady' });
    expect(cleanest((index) => (index % 3 === 0 ? { ...NOTHING, aqiEu: null } : {}))).toBeNull();
  });
});
