import type { Point } from '@weather/core/geo';
import { type HazardKind, InstantSchema, type Warning, type WarningLevel } from '@weather/core/schema';
import { MINUTE_MS, toInstant, toMs } from '@weather/core/time';
import * as v from 'valibot';
import type { Cached } from '../../cache';
import type { Context } from '../../context';
import { ringsEnclose } from '../../geography';
import { cachedFromMet } from './client';

/** MET's terms allow one look in ten minutes. */
const KEEP_MS = 10 * MINUTE_MS;
const NORWEGIAN = ['no', 'nb', 'nn'];

const HAZARDS = new Map<string, HazardKind>([
  ['gale', 'wind'],
  ['wind', 'wind'],
  ['polarLow', 'wind'],
  ['rain', 'heavyRain'],
  ['rainFlood', 'heavyRain'],
  ['snow', 'snow'],
  ['blowingSnow', 'snow'],
  ['ice', 'ice'],
  ['lightning', 'thunder'],
]);

/** The colour is the level that MET shows the public. It weighs the severity by its certainty. */
const LEVELS = { Green: 'minor', Yellow: 'moderate', Orange: 'severe', Red: 'extreme' } satisfies Record<
  string,
  WarningLevel
>;

const Text = v.nullish(v.pipe(v.string(), v.trim()), '');
const Rings = v.array(v.array(v.tuple([v.number(), v.number()])));

const FeatureSchema = v.object({
  geometry: v.variant('type', [
    v.object({ type: v.literal('Polygon'), coordinates: Rings }),
    v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(Rings) }),
  ]),
  when: v.object({ interval: v.tuple([InstantSchema, v.nullish(InstantSchema)]) }),
  properties: v.object({
    ...v.entriesFromList(['id', 'event', 'status', 'type'], v.pipe(v.string(), v.trim())),
    ...v.entriesFromList(
      ['eventAwarenessName', 'title', 'area', 'description', 'consequences', 'instruction'],
      Text,
    ),
    riskMatrixColor: v.pipe(v.string(), v.trim(), v.picklist(['Green', 'Yellow', 'Orange', 'Red'])),
  }),
});
const ReplySchema = v.object({ features: v.array(FeatureSchema) });

const toWarning = ({ properties, when: { interval } }: v.InferOutput<typeof FeatureSchema>): Warning => ({
  id: properties.id,
  // The list holds only each warning's latest message, and does not name the earlier ones.
  replaces: [],
  issuer: 'MET Norway',
  event: properties.event,
  hazard: HAZARDS.get(properties.event) ?? null,
  level: LEVELS[properties.riskMatrixColor],
  title: properties.eventAwarenessName || properties.title || properties.event,
  area: properties.area || null,
  description: [properties.description, properties.consequences].filter(Boolean).join('\n\n') || null,
  instruction: properties.instruction || null,
  startsAt: toInstant(toMs(interval[0])),
  endsAt: interval[1] ? toInstant(toMs(interval[1])) : null,
});

/** Norway's warnings at a point. The whole country's list is fetched, so one call serves every place. */
export async function metWarnings(
  context: Context,
  point: Point,
  language: string,
): Promise<Cached<Warning[]>> {
  const all = await cachedFromMet(context, {
    product: 'alerts',
    params: { lang: NORWEGIAN.includes(language) ? 'no' : 'en' },
    schema: ReplySchema,
    read: ({ features }) =>
      features.filter(({ properties }) => properties.status === 'Actual' && properties.type !== 'Cancel'),
    minKeepMs: KEEP_MS,
    staleMs: 0,
  });
  const here = all.value.filter(({ geometry }) =>
    (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).some((rings) =>
      ringsEnclose(rings, point),
    ),
  );
  return { ...all, value: here.map(toWarning) };
}
