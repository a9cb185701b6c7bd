import type { Warnings } from '../schema';
import { DAY_MS, HOUR_MS, toMs } from '../time';
import { inheritFrom, type OfficialAlert } from './alert';
import { continuesWarning } from './identity';

/** A warning with no end stands this long after it was last listed. */
const OPEN_ENDED_MS = DAY_MS;

/** "No warnings" is said only of a list this recent. */
const CHECK_HOLDS_MS = HOUR_MS;

/** Carries the known warnings over to the issuer's latest list. One that has left the list is cancelled. */
export function followWarnings(known: readonly OfficialAlert[], list: Warnings): OfficialAlert[] {
  const seenAt = toMs(list.fetchedAt);
  const listed = list.warnings.map((warning) => {
    const from = toMs(warning.startsAt);
    const to = warning.endsAt ? toMs(warning.endsAt) : Math.max(from, seenAt) + OPEN_ENDED_MS;
    const next = { warning, severity: warning.level, from, to, seenAt };
    return { ...next, ...inheritFrom(known.filter((alert) => continuesWarning(next, alert))) };
  });
  const cancelled = known
    .filter((alert) => !listed.some((next) => continuesWarning(next, alert)))
    .map((alert) => ({ ...alert, withdrawn: true }));
  return [...listed, ...cancelled];
}

export type WarningCheck = 'checked' | 'notCovered' | 'unchecked';

/** What can be said of a place's official warnings. Silence after a failed or an old check is not "none". */
export function warningCheck(list: Warnings | null, lastTryFailed: boolean, now: number): WarningCheck {
  if (list?.source === null) return 'notCovered';
  return list && !lastTryFailed && now - toMs(list.fetchedAt) < CHECK_HOLDS_MS ? 'checked' : 'unchecked';
}
