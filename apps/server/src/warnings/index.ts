import type { Point } from '@weather/core/geo';
import { sampleWarnings } from '@weather/core/sample';
import { type Warning, WARNING_LEVELS, type Warnings } from '@weather/core/schema';
import { DAY_MS, floorTo, HOUR_MS, toInstant, toMs } from '@weather/core/time';
import type { Context } from '../context';
import { metWarnings } from '../providers/met/alerts';
import { nwsWarnings } from '../providers/nws/alerts';
import { issuerAt } from './coverage';

const ADAPTERS = { met: metWarnings, nws: nwsWarnings };

const endOf = ({ endsAt }: Warning): number => (endsAt ? toMs(endsAt) : Infinity);

const gravestFirst = (a: Warning, b: Warning): number =>
  WARNING_LEVELS.indexOf(b.level) - WARNING_LEVELS.indexOf(a.level) || toMs(a.startsAt) - toMs(b.startsAt);

/** The official warnings in force or to come. An issuer's failure throws: an old "all clear" never stands in. */
export async function warningsAt(
  point: Point,
  language: string,
  context: Context,
): Promise<{ body: Warnings; freshUntil: number }> {
  const { now, settings } = context;
  if (settings.sample)
    return { body: sampleWarnings(point, now), freshUntil: floorTo(now, HOUR_MS) + HOUR_MS };

  const source = issuerAt(point);
  const issued = source && (await ADAPTERS[source](context, point, language));
  if (!issued?.value)
    return { body: { fetchedAt: toInstant(now), source: null, warnings: [] }, freshUntil: now + DAY_MS };

  const warnings = issued.value.filter((warning) => endOf(warning) > now).sort(gravestFirst);
  return {
    body: { fetchedAt: toInstant(issued.fetchedAt), source, warnings },
    freshUntil: Math.min(issued.freshUntil, ...warnings.map(endOf)),
  };
}
