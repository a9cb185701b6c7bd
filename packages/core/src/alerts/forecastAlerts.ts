import type { AlertKind, Hazard } from '../hazards';
import { HOUR_MS } from '../time';
import { type ForecastAlert, inheritFrom, isActive, rankOf } from './alert';
import { continuesHazard } from './identity';
import type { Sight } from './sight';

export const LOOK_AHEAD_MS = 24 * HOUR_MS;

/** These come back day after day, and are one alert until a whole day ahead is clear. The rest are events. */
const SPELLS: readonly AlertKind[] = ['uv', 'heat', 'cold', 'airQuality', 'frost', 'pollen'];

/** What one fresh source says of the next 24 hours. */
export interface Outlook {
  fetchedAt: number;
  hazards: Hazard[];
  sees: Sight;
}

const isAsSevere = (a: Hazard, b: Hazard): boolean => rankOf(a.severity) >= rankOf(b.severity);

/** A spell's second day adds nothing to its first, unless it is worse. */
const repeatsSpell = (hazard: Hazard, all: readonly Hazard[]): boolean =>
  SPELLS.includes(hazard.kind) &&
  all.some((other) => other.kind === hazard.kind && other.from < hazard.from && isAsSevere(other, hazard));

/** Carries the known alerts of one source's kinds over to its latest outlook. */
export function followOutlook(
  known: readonly ForecastAlert[],
  { fetchedAt, hazards, sees }: Outlook,
  now: number,
): ForecastAlert[] {
  const horizon = now + LOOK_AHEAD_MS;
  const unseen = known.filter(
    (alert) => isActive(alert, now) && !sees(alert, Math.max(now, alert.from), Math.min(horizon, alert.to)),
  );
  const found = hazards.filter(
    (hazard) =>
      !repeatsSpell(hazard, hazards) &&
      !unseen.some((alert) => continuesHazard(hazard, alert) && isAsSevere(alert, hazard)),
  );
  const raised = found.map((hazard) => ({
    ...hazard,
    ...inheritFrom(known.filter((alert) => continuesHazard(hazard, alert))),
    seenAt: fetchedAt,
    ongoing: SPELLS.includes(hazard.kind),
  }));
  const left = known
    .filter((alert) => !found.some((hazard) => continuesHazard(hazard, alert)))
    .map((alert) =>
      unseen.includes(alert)
        ? alert
        : { ...alert, withdrawn: true, ongoing: alert.ongoing && !sees(alert, now, horizon) },
    );
  return [...raised, ...left];
}
