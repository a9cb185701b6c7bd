import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daylightChangeMs, isDaylight, nextSunEvent, nightSpans, sunAltitudeDeg, sunDay } from '.';
import { addDays, DAY_MS, fixedZone, HOUR_MS, localDate, localHour, MINUTE_MS, toMs } from '../time';

const TROMSO = { latitude: 69.6489, longitude: 18.95508 };
const REYKJAVIK = { latitude: 64.13548, longitude: -21.89541 };
const [UTC, CET, CEST] = [fixedZone(0), fixedZone(60), fixedZone(120)];
const minutesFrom = (ms, instant) => Math.abs(ms - toMs(instant)) / MINUTE_MS;

test('the Chatham Islands, across the date line from their clock, get their own day’s rise and set', () => {
  const { sunrise, sunset } = sunDay({ latitude: -44, longitude: -176.58 }, fixedZone(765), '2024-06-12');
  expect(minutesFrom(sunrise, '2024-06-12T08:03+12:45')).toBeLessThan(1.5);
  expect(minutesFrom(sunset, '2024-06-12T16:59+12:45')).toBeLessThan(1.5);
});

test('in Tromsø the sun stays up at midsummer, at 01:00 too', () => {
  expect(sunDay(TROMSO, CEST, '2026-06-21')).toMatchObject({
    polar: 'up',
    sunrise: null,
    daylightMs: DAY_MS,
  });
  expect(isDaylight(TROMSO, toMs('2026-06-21T01:00+02:00'))).toBe(true);
});

test('Tromsø’s polar night has twilight but no daylight, and ends in mid-January', () => {
  const day = sunDay(TROMSO, CET, '2026-12-21');
  expect(day).toMatchObject({ polar: 'down', sunset: null, goldenHourStart: null, daylightMs: 0 });
  expect([day.dawn, day.dusk].map((ms) => Math.floor(localHour(CET, ms)))).toEqual([9, 13]);
  const next = nextSunEvent(TROMSO, day.solarNoon);
  expect([next.rising, localDate(CET, next.time)]).toEqual([true, '2027-01-15']);
});

test('the midnight sun begins with a day that has a sunrise and no sunset', () => {
  const days = Array.from({ length: 10 }, (_, offset) => sunDay(TROMSO, CEST, addDays('2026-05-13', offset)));
  const first = days.find(({ sunset }) => sunset === null);
  expect(first.polar).toBeNull();
  expect(first.daylightMs).toBe(first.to - first.sunrise);
});

test('Reykjavik’s midsummer sunset is just after midnight, and the day is 21 hours long', () => {
  const { sunset, daylightMs } = sunDay(REYKJAVIK, UTC, '2026-06-21');
  expect(minutesFrom(sunset, '2026-06-22T00:04Z')).toBeLessThan(2);
  expect(daylightMs / HOUR_MS).toBeCloseTo(21.15, 1);
});

test('at the equinoxes Reykjavik gains and loses six and a half minutes a day', () => {
  expect(daylightChangeMs(REYKJAVIK, UTC, '2026-03-20') / MINUTE_MS).toBeCloseTo(6.5, 0);
  expect(daylightChangeMs(REYKJAVIK, UTC, '2026-09-23') / MINUTE_MS).toBeCloseTo(-6.5, 0);
});

test('twilight and golden hour lie either side of the horizon, in order', () => {
  const day = sunDay(REYKJAVIK, UTC, '2026-03-20');
  const times = [day.dawn, day.sunrise, day.goldenHourEnd, day.goldenHourStart, day.sunset, day.dusk];
  expect(times).toEqual([...times].sort((a, b) => a - b));
  expect(times.map((ms) => +sunAltitudeDeg(REYKJAVIK, ms).toFixed(1))).toEqual([-6, -0.8, 6, 6, -0.8, -6]);
});

test('a moment is inside a night span exactly when it is not daylight', () => {
  const point = fc.record({
    latitude: fc.integer({ min: -80, max: 80 }),
    longitude: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(point, fc.nat(365 * 24), fc.nat(47), (place, startHour, hour) => {
      const from = toMs('2026-01-01T00:00Z') + startHour * HOUR_MS;
      const ms = from + hour * HOUR_MS;
      const spans = nightSpans(place, from, from + 2 * DAY_MS);
      expect(spans.some((span) => span.from <= ms && ms < span.to)).toBe(!isDaylight(place, ms));
    }),
  );
});
