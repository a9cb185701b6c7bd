import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { traitsOf } from '../conditions';
import { findHazards } from '../hazards';
import { meanOf, sumOf } from '../math';
import { AirSchema, ForecastSchema, TideSchema, WarningsSchema } from '../schema';
import { isDaylight } from '../sky';
import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS, toMs } from '../time';
import {
  localSampleForecast,
  localSampleTide,
  sampleAir,
  sampleTide,
  sampleWarnings,
  searchSampleTowns,
  STORMY_TOWN,
} from '.';

const JANUARY = toMs('2026-01-15T12:00:00Z');
const APRIL = toMs('2026-04-22T12:00:00Z');
const JULY = toMs('2026-07-15T12:00:00Z');

const anyPoint = fc.record({
  latitude: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  longitude: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
});
const anyTime = fc.nat(3 * 365 * 24 * 60).map((minutes) => JANUARY + minutes * MINUTE_MS);
const anywhere = (check) => fc.assert(fc.property(anyPoint, anyTime, check), { numRuns: 40 });
const town = (name) => searchSampleTowns(name, JANUARY)[0];
const weekOf = (name, now, field) =>
  meanOf(localSampleForecast(town(name), now).hourly.map((hour) => hour[field]));

describe('anywhere, at any time', () => {
  it('every reply fits its schema and is marked as a sample', () => {
    anywhere((point, now) => {
      const forecast = v.parse(ForecastSchema, localSampleForecast(point, now));
      const others = [
        v.parse(AirSchema, sampleAir(point, now)),
        v.parse(TideSchema, sampleTide(point, now)),
        v.parse(WarningsSchema, sampleWarnings(point, now)),
      ];
      expect([forecast, ...others].map(({ source }) => source)).toEqual(Array(4).fill('sample'));
      expect([forecast.daily.length, forecast.pastHours.length, forecast.nowcast.length]).toEqual([7, 48, 8]);
    });
  });

  it('an hour is the same whenever it is asked for', () => {
    anywhere((point, now) => {
      const later = now + 30 * HOUR_MS;
      expect(localSampleForecast(point, later).hourly[0]).toEqual(localSampleForecast(point, now).hourly[30]);
      expect(sampleAir(point, later).hours[0]).toEqual(sampleAir(point, now).hours[30]);
      expect(sampleTide(point, later).waves[0]).toEqual(sampleTide(point, now).waves[30]);
    });
  });

  it("an hour's figures agree with one another", () => {
    anywhere((point, now) => {
      for (const hour of localSampleForecast(point, now).hourly) {
        const { falls } = traitsOf(hour.conditionCode);
        expect(falls !== null).toBe(hour.precipMm > 0);
        expect(hour.precipProbPct > 50).toBe(hour.precipMm > 0);
        expect(hour.snow).toBe(falls === 'snow');
        expect(hour.dewPointC <= hour.tempC && hour.humidityPct <= 100 && hour.gustMs > hour.windMs).toBe(
          true,
        );
        if (hour.uvIndex > 0) expect(isDaylight(point, toMs(hour.time))).toBe(true);
      }
    });
  });

  it('the quarter hours add up to their hour', () => {
    anywhere((point, now) => {
      const { hourly, nowcast } = localSampleForecast(point, floorTo(now, HOUR_MS));
      expect(sumOf(nowcast.slice(0, 4).map(({ precipMm }) => precipMm))).toBeCloseTo(hourly[0].precipMm, 1);
    });
  });
});

it('follows the latitude, the season and the height', () => {
  expect(weekOf('Berlin', JULY, 'tempC')).toBeGreaterThan(weekOf('Berlin', JANUARY, 'tempC') + 10);
  expect(weekOf('Sydney', JULY, 'tempC')).toBeLessThan(weekOf('Sydney', JANUARY, 'tempC') - 5);
  expect(weekOf('Singapore', JANUARY, 'tempC')).toBeGreaterThan(24);
  expect(weekOf('Zermatt', JANUARY, 'snowDepthCm')).toBeGreaterThan(10);
  expect(weekOf('Zermatt', JULY, 'snowDepthCm')).toBe(0);
});

it('has pollen only in Europe, and only in its season', () => {
  const birch = (name, now) => sampleAir(town(name), now).hours[0].birch;
  expect(birch('Berlin', APRIL)).toBeGreaterThan(10);
  expect([birch('Berlin', JANUARY), birch('Denver', APRIL)]).toEqual([0, null]);
});

it('has about four turns of the tide a day on the coast, and no sea inland', () => {
  expect(localSampleTide(town('Biarritz'), JULY).extremes.length).toBeGreaterThanOrEqual(32);
  expect(localSampleTide(town('Denver'), JULY)).toBeNull();
});

it('keeps one town stormy, under a warning that no other has', () => {
  fc.assert(
    fc.property(anyTime, (now) => {
      const { hourly } = localSampleForecast(STORMY_TOWN, now);
      const kinds = findHazards({ hours: hourly }, { from: now, to: now + DAY_MS }).map(({ kind }) => kind);
      expect(kinds).toEqual(expect.arrayContaining(['wind', 'heavyRain', 'thunder']));
      const [warning] = sampleWarnings(STORMY_TOWN, now).warnings;
      expect(toMs(warning.startsAt) <= now && now < toMs(warning.endsAt)).toBe(true);
    }),
    { numRuns: 20 },
  );
  expect(sampleWarnings(town('Bergen'), JULY).warnings).toEqual([]);
});

it.each([
  ['Ber', ['Berlin', 'Bergen']],
  [' TROMSO ', ['Tromsø']],
  ['torshavn', ['Tórshavn']],
  ['york', ['New York']],
  ['zzzzqq', []],
])('finds the sample towns for "%s"', (text, names) => {
  expect(searchSampleTowns(text, JULY).map(({ name }) => name)).toEqual(names);
});
