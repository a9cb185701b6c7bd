import { lerp } from '@weather/core/math';
import { WarningSchema } from '@weather/core/schema';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { setClock } from '../../test/clock';
import { referenceJson } from '../../test/recordings';
import { scriptedApp } from '../../test/scriptedProvider';

const PATH = '/v1/warnings';
const MET = referenceJson('recordings/met-metalerts');
const NWS = Object.fromEntries(referenceJson('recordings/nws-alerts'));

// Most recorded areas are far out at sea, so each is moved until Bergen lies just inside its northern corner.
function onBergen(feature) {
  const polygons =
    feature.geometry.type === 'Polygon' ? [feature.geometry.coordinates] : feature.geometry.coordinates;
  const outline = polygons[0][0].slice(1);
  const top = outline.findIndex(([, lat]) => outline.every((corner) => corner[1] <= lat));
  const [before, after] = [outline.at(top - 1), outline[(top + 1) % outline.length]];
  const [x, y] = [0, 1].map((axis) => lerp(outline[top][axis], (before[axis] + after[axis]) / 2, 0.01));
  const coordinates = polygons.map((rings) =>
    rings.map((ring) => ring.map(([lon, lat]) => [lon - x + 5.32, lat - y + 60.39])),
  );
  return { ...feature, geometry: { type: 'MultiPolygon', coordinates } };
}

it.each(MET)('has no warning for Oslo in %s', async (_, body) => {
  setClock(body.lastChange);
  const { json } = await scriptedApp(() => body);
  expect(await json(PATH, { lat: 59.91, lon: 10.75 })).toMatchObject({ source: 'met', warnings: [] });
});

it.each(MET)('reads every warning of %s', async (_, body) => {
  setClock(body.lastChange);
  const { json } = await scriptedApp(() => ({ ...body, features: body.features.map(onBergen) }));
  const { warnings } = await json(PATH, { lat: 60.39, lon: 5.32, language: 'no' });
  expect(warnings).toHaveLength(body.features.length);
  for (const { properties, when } of body.features) {
    const warning = v.parse(
      WarningSchema,
      warnings.find(({ id }) => id === properties.id),
    );
    expect(warning).toMatchObject({
      hazard: 'wind',
      level: 'moderate',
      title: properties.eventAwarenessName,
      area: properties.area,
    });
    expect(warning.description).toContain(properties.description.trim());
    expect([warning.startsAt, warning.endsAt].map(Date.parse)).toEqual(when.interval.map(Date.parse));
  }
});

it('finds the gale off Stad where it was issued', async () => {
  const [, body] = MET.find(([name]) => name.startsWith('norway-all'));
  setClock(body.lastChange);
  const { warnings } = await (await scriptedApp(() => body)).json(PATH, { lat: 62.1, lon: 4.95 });
  expect(warnings.map(({ area }) => area)).toEqual(['Måløy - Stad']);
});

it("reads Arizona's heat warning and air quality alert", async () => {
  setClock('2024-07-18T20:00Z');
  const { json, calls } = await scriptedApp(() => NWS['arizona-2024-07-18']);
  const { warnings } = await json(PATH, { lat: 33.448376, lon: -112.074036 });
  expect(calls[0].searchParams.get('point')).toBe('33.4483,-112.074');
  expect(warnings).toMatchObject([
    {
      title: 'Excessive Heat Warning',
      issuer: 'NWS Phoenix AZ',
      hazard: 'heat',
      level: 'severe',
      startsAt: '2024-07-19T17:00:00Z',
      endsAt: '2024-07-21T03:00:00Z',
      replaces: [expect.stringMatching(/7c\.004\.2$/)],
    },
    { title: 'Air Quality Alert', hazard: 'airQuality', level: 'minor', endsAt: '2024-07-20T04:00:00Z' },
  ]);
  expect(warnings[0].description).toContain('temperatures 112 to 116 expected');
});

it('reads a quiet day in New York', async () => {
  const { json } = await scriptedApp(() => NWS['new-york-none-2026-01-20']);
  expect(await json(PATH, { lat: 40.7128, lon: -74.006 })).toMatchObject({ source: 'nws', warnings: [] });
});
