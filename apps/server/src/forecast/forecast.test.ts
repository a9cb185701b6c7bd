import { expect, test } from 'vitest';
import { failing, scriptedApp } from '../../test/scriptedProvider';
import { testApp } from '../../test/testApp';

const LONDON = { lat: '51.5', lon: '-0.12' };
const stamps = () =>
  Array.from({ length: 240 }, (_, i) => (Math.floor(Date.now() / 3_600_000) - 48 + i) * 3600);
const openMeteo = (tempC) => ({
  hourly_units: { temperature_2m: '°C' },
  hourly: { time: stamps(), temperature_2m: stamps().map(() => tempC) },
});

test.each([
  ['/v1/forecast?lon=5', 'lat'],
  ['/v1/forecast?lat=&lon=5', 'lat'],
  ['/v1/forecast?lat=north&lon=5', 'lat'],
  ['/v1/forecast?lat=60&lon=181', 'lon'],
])('%s is refused, naming %s', async (url, parameter) => {
  const reply = await testApp({ sample: true }).inject(url);
  expect([reply.statusCode, reply.json().detail]).toEqual([400, expect.stringContaining(parameter)]);
  expect(reply.headers['content-type']).toContain('application/problem+json');
});

test('concurrent requests make one provider call', async () => {
  const { json, calls } = await scriptedApp(() => openMeteo(14));
  const replies = await Promise.all(Array.from({ length: 20 }, () => json('/v1/forecast', LONDON)));
  expect(replies.map(({ current }) => current.tempC)).toEqual(Array(20).fill(14));
  expect(calls).toHaveLength(1);
});

test.each([
  ['broken', () => new Response('{"hourly":{"time":[1,Unexpected error')],
  ['empty', () => ({ hourly_units: {}, hourly: { time: [] } })],
  ['all-null', () => openMeteo(null)],
])('a %s reply is a failure, never weather', async (_, body) => {
  const { get } = await scriptedApp(({ pathname }) => (pathname === '/v1/forecast' ? body() : failing()));
  expect([
    (await get('/v1/forecast', LONDON)).statusCode,
    (await get('/v1/forecast', LONDON)).statusCode,
  ]).toEqual([503, 503]);
});

test('an unchanged forecast gets 304 by its tag or its date', async () => {
  const get = (headers) => app.inject({ url: '/v1/forecast', query: LONDON, headers });
  const app = testApp({ sample: true });
  const { headers } = await get({});
  expect(Date.parse(headers.expires)).toBeGreaterThan(Date.parse(headers['last-modified']));
  expect((await get({ 'if-none-match': headers.etag })).statusCode).toBe(304);
  expect(
    (await get({ 'if-modified-since': headers['last-modified'], 'cache-control': 'no-cache, no-store' }))
      .statusCode,
  ).toBe(304);
  expect((await get({ 'if-none-match': '"other"' })).statusCode).toBe(200);
});

test('the API describes itself', async () => {
  const { paths } = (await testApp().inject('/openapi.json')).json();
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/v1/forecast', '/v1/places']));
});
