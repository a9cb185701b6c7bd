import { expect, test } from 'vitest';
import { moonDay, moonPhase, nextMoonPhase, sunDay } from '.';
import { rowsOf } from '../../test/reference';
import { addDays, DAY_MS, fixedZone, localDate, MINUTE_MS, toMs } from '../time';

const UTC = fixedZone(0);

const eventsOf = (name) =>
  rowsOf(name).map(([, latitude, longitude, event, time]) => ({
    point: { latitude: +latitude, longitude: +longitude },
    zone: fixedZone(Math.round(longitude / 15) * 60),
    event,
    time,
  }));
const isTimed = ({ event }) => event === 'rise' || event === 'set';
const minutesOff = (times, time) => Math.min(...times.map((ms) => Math.abs(ms - toMs(time)))) / MINUTE_MS;

/** The worst error, printed with the mean for the docs. */
function worstOf(label, errors) {
  const worst = Math.max(...errors);
  const mean = errors.reduce((sum, error) => sum + error) / errors.length;
  console.info(`${label}: ${errors.length} values, mean ${mean.toFixed(2)}, worst ${worst.toFixed(2)}`);
  return worst;
}

function sunError({ point, zone, event, time }) {
  const date = localDate(zone, toMs(time));
  const days = [-1, 0, 1].map((offset) => sunDay(point, zone, addDays(date, offset)));
  return minutesOff(
    days.map((day) => day[`sun${event}`] ?? Infinity),
    time,
  );
}

test('sunrise and sunset below 80° are within a minute of the US Naval Observatory’s', () => {
  const rows = eventsOf('sun.csv').filter((row) => isTimed(row) && Math.abs(row.point.latitude) < 80);
  expect(rows.length).toBeGreaterThan(380);
  expect(worstOf('Sun below 80°, min', rows.map(sunError))).toBeLessThanOrEqual(1);
});

test('at 88° and beyond, every sunrise and sunset is found, within an hour', () => {
  const rows = eventsOf('sun.csv').filter((row) => isTimed(row) && Math.abs(row.point.latitude) >= 80);
  expect(worstOf('Sun from 88°, min', rows.map(sunError))).toBeLessThanOrEqual(60);
});

test('moonrise and moonset are within two minutes', () => {
  const errors = eventsOf('moon-riseset.csv')
    .filter(isTimed)
    .map(({ point, zone, event, time }) => {
      const date = localDate(zone, toMs(time));
      const events = [-1, 0, 1].flatMap((offset) => moonDay(point, zone, addDays(date, offset)).events);
      return minutesOff(
        events.filter(({ rising }) => rising === (event === 'rise')).map((found) => found.time),
        time,
      );
    });
  expect(errors.length).toBeGreaterThan(350);
  expect(worstOf('Moonrise and moonset, min', errors)).toBeLessThanOrEqual(2);
});

test.each([
  ['sun.csv', sunDay],
  ['moon-riseset.csv', moonDay],
])('the days in %s without a rise or set have the right polar state', (name, dayOf) => {
  const rows = eventsOf(name).filter((row) => !isTimed(row));
  console.info(`${name}: ${rows.length} polar days`);
  expect(rows.length).toBeGreaterThan(10);
  expect(rows.map(({ point, time }) => dayOf(point, UTC, time).polar)).toEqual(
    rows.map(({ event }) => (event === 'alwaysUp' ? 'up' : 'down')),
  );
});

test('illumination is within a point of JPL Horizons', () => {
  const errors = rowsOf('moon-illumination.csv').map(
    ([time, fraction]) => Math.abs(moonPhase(UTC, toMs(time)).illumination - fraction) * 100,
  );
  expect(errors).toHaveLength(52);
  expect(worstOf('Illumination, points', errors)).toBeLessThanOrEqual(1);
});

test('each principal phase is named at its moment, and the next full and new moon are within 15 minutes', () => {
  const rows = rowsOf('moon-phases.csv');
  expect(rows.map(([, time]) => moonPhase(UTC, toMs(time)).name)).toEqual(rows.map(([phase]) => phase));
  const errors = rows
    .filter(([phase]) => phase === 'full' || phase === 'new')
    .map(([phase, time]) => minutesOff([nextMoonPhase(phase, toMs(time) - 25 * DAY_MS)], time));
  expect(worstOf('Full and new moon, min', errors)).toBeLessThanOrEqual(15);
});
