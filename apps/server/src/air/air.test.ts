import { AirSchema } from '@weather/core/schema';
import * as v from 'valibot';
import { beforeEach, expect, it } from 'vitest';
import { setClock } from '../../test/clock';
import { failing, scriptedApp } from '../../test/scriptedProvider';

const PATH = '/v1/air';
const KOLKATA = { lat: 22.57, lon: 88.36 };
const time = Array.from({ length: 120 }, (_, hour) => Date.parse('2026-05-04') / 1000 + hour * 3600);
const series = (value) => time.map((_, hour) => value(hour));
const recorded = (changes = {}) => ({
  hourly: {
    time,
    us_aqi: series((hour) => hour),
    pm2_5: series(() => 4.1),
    birch_pollen: series(() => null),
    ...changes,
  },
});

beforeEach(() => setClock('2026-05-04T06:40Z'));

it('runs from the current hour for four days, with gaps as null', async () => {
  const body = recorded({
    pm2_5: series((hour) => (hour === 7 ? null : 4.1)),
    grass_pollen: series(() => 0),
  });
  const air = v.parse(AirSchema, await (await scriptedApp(() => body)).json(PATH, KOLKATA));
  expect(air).toMatchObject({ source: 'open-meteo', fetchedAt: '2026-05-04T06:40:00Z' });
  expect(air.hours).toHaveLength(96);
  expect(air.hours.slice(0, 2)).toMatchObject([
    { time: '2026-05-04T06:00:00Z', aqiUs: 6, pm25: 4.1, birch: null, grass: 0 },
    { time: '2026-05-04T07:00:00Z', aqiUs: 7, pm25: null },
  ]);
});

it('ends where the model does', async () => {
  const ending = series((hour) => (hour < 30 ? 10 : null));
  const { json } = await scriptedApp(() => recorded({ us_aqi: ending, pm2_5: ending }));
  expect((await json(PATH, KOLKATA)).hours.at(-1).time).toBe('2026-05-05T05:00:00Z');
});

it('shares one call within a grid cell for six hours, moving on with the clock', async () => {
  const { json, calls } = await scriptedApp(() => recorded());
  await json(PATH, KOLKATA);
  setClock('2026-05-04T12:30Z');
  await json(PATH, { lat: 22.64, lon: 88.44 });
  const later = await json(PATH, KOLKATA);
  expect([later.fetchedAt, later.hours[0].time]).toEqual(['2026-05-04T06:40:00Z', '2026-05-04T12:00:00Z']);
  expect(
    calls.map(({ searchParams }) => [searchParams.get('latitude'), searchParams.get('longitude')]),
  ).toEqual([['22.6', '88.4']]);
  setClock('2026-05-04T12:41Z');
  await json(PATH, KOLKATA);
  expect(calls).toHaveLength(2);
});

it.each([
  ['an outage', failing],
  ['a reply cut short', () => new Response('{"hourly":{"time":[1,Unexpected error')],
  ['nothing but nulls', () => recorded({ us_aqi: series(() => null), pm2_5: series(() => null) })],
])('takes %s as a failure', async (_, script) => {
  expect((await (await scriptedApp(script)).get(PATH, KOLKATA)).statusCode).toBe(503);
});

it('calls no provider in sample mode, and says so', async () => {
  const { json, calls } = await scriptedApp(failing, { sample: true });
  expect(v.parse(AirSchema, await json(PATH, KOLKATA)).source).toBe('sample');
  expect(calls).toEqual([]);
});
