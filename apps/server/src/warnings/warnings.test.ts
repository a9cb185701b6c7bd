import { STORMY_TOWN } from '@weather/core/sample';
import { WarningsSchema } from '@weather/core/schema';
import * as v from 'valibot';
import { beforeEach, describe, expect, it } from 'vitest';
import { setClock } from '../../test/clock';
import { failing, scriptedApp } from '../../test/scriptedProvider';

const PATH = '/v1/warnings';
const BERGEN = { lat: 60.39, lon: 5.32 };
const PHOENIX = { lat: 33.45, lon: -112.07 };
const QUIET = { features: [] };
const ids = ({ warnings }) => warnings.map(({ id }) => id);

beforeEach(() => setClock('2026-05-04T12:00Z'));

it.each([
  ['Longyearbyen', 78.22, 15.63, 'met'],
  ['the Finnmark plateau', 69.6, 24.2, 'met'],
  ['Strömstad, in Sweden', 58.94, 11.17, null],
  ['the Brooks Range', 68, -152, 'nws'],
  ['San Juan', 18.47, -66.11, 'nws'],
  ['Detroit', 42.33, -83.05, 'nws'],
  ['Windsor, across the river', 42.3, -83.02, null],
  ['Berlin', 52.52, 13.4, null],
])('asks only the issuer for %s', async (_, lat, lon, source) => {
  const { json, calls } = await scriptedApp(() => QUIET);
  expect(await json(PATH, { lat, lon })).toEqual({ fetchedAt: '2026-05-04T12:00:00Z', source, warnings: [] });
  expect(calls).toHaveLength(source ? 1 : 0);
});

it.each([BERGEN, PHOENIX])('never passes a failure off as no warnings at %j', async (place) => {
  let script = () => QUIET;
  const { get } = await scriptedApp(() => script());
  expect((await get(PATH, place)).statusCode).toBe(200);
  setClock('2026-05-04T12:11Z');
  for (script of [failing, () => ({}), () => Response.json({ title: 'Bad Request' }, { status: 400 })]) {
    expect((await get(PATH, place)).statusCode).toBe(503);
  }
});

describe('MET', () => {
  const box = (size) =>
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [5.32 + x * size, 60.39 + y * size]);
  const feature = (id, changes = {}, { rings = [box(1)], to = '2026-05-04T18:00:00+02:00' } = {}) => ({
    geometry: { type: 'Polygon', coordinates: rings },
    when: { interval: ['2026-05-04T08:00:00+02:00', to] },
    properties: {
      id,
      event: 'rain',
      eventAwarenessName: ' Rain\n',
      status: 'Actual',
      type: 'Alert',
      riskMatrixColor: 'Yellow',
      ...changes,
    },
  });

  it('gives what is in force at the point, gravest first', async () => {
    const features = [
      feature('yellow'),
      feature('orange', {
        type: 'Update',
        riskMatrixColor: 'Orange',
        description: 'Up to 120 mm.',
        consequences: 'Roads may close.',
      }),
      feature('test', { status: 'Test' }),
      feature('cancelled', { type: 'Cancel' }),
      feature('over', {}, { to: '2026-05-04T11:00:00Z' }),
      feature('all round', {}, { rings: [box(1), box(0.1)] }),
    ];
    const reply = v.parse(WarningsSchema, await (await scriptedApp(() => ({ features }))).json(PATH, BERGEN));
    expect(ids(reply)).toEqual(['orange', 'yellow']);
    expect(reply.warnings[0]).toMatchObject({
      issuer: 'MET Norway',
      title: 'Rain',
      hazard: 'heavyRain',
      level: 'severe',
      instruction: null,
      description: 'Up to 120 mm.\n\nRoads may close.',
      startsAt: '2026-05-04T06:00:00Z',
      endsAt: '2026-05-04T16:00:00Z',
    });
  });

  it('is asked once a language for all of Norway, and told no position', async () => {
    const { json, calls } = await scriptedApp(() => QUIET);
    for (const query of [
      BERGEN,
      { lat: 59.91, lon: 10.75, language: 'de' },
      { ...BERGEN, language: 'nb-NO' },
    ])
      await json(PATH, query);
    expect(calls.map(({ search }) => search)).toEqual(['?lang=en', '?lang=no']);
  });
});

describe('the NWS', () => {
  const alert = (id, changes = {}) => ({
    properties: {
      id,
      event: 'Wind Advisory',
      status: 'Actual',
      messageType: 'Alert',
      severity: 'Moderate',
      effective: '2026-05-04T04:00:00-07:00',
      expires: '2026-05-04T10:00:00-07:00',
      onset: null,
      ends: null,
      ...changes,
    },
  });
  const replyTo = async (...features) => (await scriptedApp(() => ({ features }))).json(PATH, PHOENIX);

  it('follows updates and cancellations, and ignores tests', async () => {
    const reply = await replyTo(
      alert('first'),
      alert('update', { messageType: 'Update', references: [{ identifier: 'first' }] }),
      alert('withdrawn'),
      alert('cancellation', { messageType: 'Cancel', references: [{ identifier: 'withdrawn' }] }),
      alert('test', { status: 'Test', references: [{ identifier: 'update' }] }),
    );
    expect(reply.warnings).toMatchObject([
      { id: 'update', replaces: ['first'], startsAt: '2026-05-04T11:00:00Z', endsAt: '2026-05-04T17:00:00Z' },
    ]);
  });

  it('has no end for a message that lapses before its event, and joins broken lines', async () => {
    const changes = {
      onset: '2026-05-05T00:00:00Z',
      description: '* WHAT...Gusts\nto 50 mph.\n\n* WHERE...\n- Valleys',
    };
    expect((await replyTo(alert('a', changes))).warnings).toMatchObject([
      { endsAt: null, description: '* WHAT...Gusts to 50 mph.\n\n* WHERE...\n- Valleys' },
    ]);
  });

  it.each([
    ['Wind Chill Warning', 'cold'],
    ['Winter Storm Warning', 'snow'],
    ['Ice Storm Warning', 'ice'],
    ['Severe Thunderstorm Watch', 'thunder'],
    ['Tropical Storm Warning', 'wind'],
    ['Flash Flood Warning', 'heavyRain'],
    ['Coastal Flood Warning', null],
    ['Dust Storm Warning', null],
  ])('matches a %s to %s', async (event, hazard) => {
    expect((await replyTo(alert('a', { event }))).warnings[0].hazard).toBe(hazard);
  });

  it('can say that a point is not its own', async () => {
    const { json } = await scriptedApp(() =>
      Response.json({ detail: 'Parameter "point" is invalid: out of bounds' }, { status: 400 }),
    );
    expect((await json(PATH, PHOENIX)).source).toBeNull();
  });
});

it('has a sample warning in the stormy town', async () => {
  const { json, calls } = await scriptedApp(failing, { sample: true });
  const reply = await json(PATH, { lat: STORMY_TOWN.latitude, lon: STORMY_TOWN.longitude });
  expect([reply.source, reply.warnings.length > 0, calls]).toEqual(['sample', true, []]);
});
