import { type Point, pointKey } from '@weather/core/geo';
import { type HazardKind, InstantSchema, type Warning, WARNING_LEVELS } from '@weather/core/schema';
import { MINUTE_MS, toInstant, toMs } from '@weather/core/time';
import * as v from 'valibot';
import type { Cached } from '../../cache';
import type { Context } from '../../context';
import type { ProviderReply } from '../../upstream';

/** A tornado warning can last under half an hour. */
const KEEP_MS = 2 * MINUTE_MS;

/** By the event's name. The first that matches counts, so wind chill is cold. */
const HAZARDS: [RegExp, HazardKind][] = [
  [/wind chill|cold/i, 'cold'],
  [/heat/i, 'heat'],
  [/thunderstorm/i, 'thunder'],
  [/ice storm|freezing rain/i, 'ice'],
  [/snow|blizzard|winter/i, 'snow'],
  [/^(flash )?flood/i, 'heavyRain'],
  [/wind|gale|hurricane|typhoon|^(tropical )?storm (warning|watch)/i, 'wind'],
  [/air quality|smoke/i, 'airQuality'],
];

const AlertSchema = v.object({
  ...v.entriesFromList(['id', 'event', 'status', 'messageType'], v.string()),
  ...v.entriesFromList(
    ['severity', 'senderName', 'areaDesc', 'description', 'instruction'],
    v.nullish(v.string(), ''),
  ),
  ...v.entriesFromList(['onset', 'ends', 'expires'], v.nullish(InstantSchema)),
  effective: InstantSchema,
  references: v.nullish(v.array(v.object({ identifier: v.string() })), []),
});
const ReplySchema = v.object({ features: v.array(v.object({ properties: AlertSchema })) });

/** The text comes broken into short lines. Paragraphs and list items keep their breaks. */
const unwrap = (text: string): string | null => text.replace(/(?<!\n)\n(?![\n*-]) */g, ' ').trim() || null;

function toWarning(alert: v.InferOutput<typeof AlertSchema>): Warning {
  const from = toMs(alert.onset ?? alert.effective);
  // `expires` is when the message lapses, which can be before the event begins. It serves only if there is no end.
  const to = toMs(alert.ends ?? alert.expires ?? '');
  return {
    id: alert.id,
    replaces: alert.references.map(({ identifier }) => identifier),
    issuer: alert.senderName || 'National Weather Service',
    event: alert.event,
    hazard: HAZARDS.find(([name]) => name.test(alert.event))?.[1] ?? null,
    level: WARNING_LEVELS.find((level) => level === alert.severity.toLowerCase()) ?? 'minor',
    title: alert.event,
    area: alert.areaDesc || null,
    description: unwrap(alert.description),
    instruction: unwrap(alert.instruction),
    startsAt: toInstant(from),
    endsAt: to > from ? toInstant(to) : null,
  };
}

function read({ status, text }: ProviderReply): Warning[] | null {
  if (status === 400 && /out of bounds/i.test(text)) return null;
  const { features } = v.parse(ReplySchema, JSON.parse(text));
  const alerts = features.map(({ properties }) => properties).filter((alert) => alert.status === 'Actual');
  const superseded = new Set(
    alerts.flatMap(({ references }) => references.map(({ identifier }) => identifier)),
  );
  return alerts
    .filter(({ id, messageType }) => ['Alert', 'Update'].includes(messageType) && !superseded.has(id))
    .map(toWarning);
}

/** The US National Weather Service's warnings at a point, or null if it says that the point is outside its area. */
export const nwsWarnings = (
  { cache, upstream, settings }: Context,
  point: Point,
): Promise<Cached<Warning[] | null>> =>
  cache.get({
    key: `nws-alerts:${pointKey(point)}`,
    keepMs: KEEP_MS,
    staleMs: 0,
    load: () =>
      upstream.ask({
        product: 'nws-alerts',
        url: `${settings.NWS_URL}/alerts/active?point=${pointKey(point)}`,
        headers: { accept: 'application/geo+json' },
        accepts: [400],
        read,
      }),
  });
