import { FRESH_MS } from '@weather/core/forecast';
import type { Point } from '@weather/core/geo';
import { toMs } from '@weather/core/time';
import { weatherSource } from '@/data/source';
import { type Failure, failureOf, type Kind, type Replies } from '@/data/weatherSource';
import { KINDS, loadSnapshot, snapshotKey, storeSnapshot } from './snapshots';
import { type Entry, type Snapshot, useStore } from './store';

const running = new Map<string, Promise<Failure | null>>();

const setEntry = (key: string, change: Entry): void =>
  useStore.setState(({ entries }) => ({
    entries: { ...entries, [key]: { ...entries[key], ...change } },
    now: Date.now(),
  }));

/** Fresh for its kind's time after the last check, or until `Expires` if that is later, by at most as long again. */
function isFresh(kind: Kind, { checkedAt, expiresAt }: Snapshot<unknown>): boolean {
  const age = Date.now() - checkedAt;
  return age >= 0 && (age < FRESH_MS[kind] || (age < 2 * FRESH_MS[kind] && Date.now() < (expiresAt ?? 0)));
}

function isOlder(reply: Replies[Kind], stored: Replies[Kind]): boolean {
  if (!reply?.fetchedAt || !stored?.fetchedAt || stored.source === 'sample' || reply.source === 'sample')
    return false;
  return toMs(reply.fetchedAt) < toMs(stored.fetchedAt);
}

async function update(kind: Kind, point: Point, force: boolean): Promise<Failure | null> {
  const key = snapshotKey(kind, point);
  const { entries, round } = useStore.getState();
  const entry = entries[key];
  // Cards that appear because of a failure would otherwise ask again, without end.
  if (!force && entry?.failure && entry.triedInRound === round) return entry.failure;

  let stored = entry?.snapshot;
  if (!stored) {
    stored = await loadSnapshot(kind, point);
    if (stored) setEntry(key, { snapshot: stored });
  }
  if (stored && !force && isFresh(kind, stored)) return null;

  setEntry(key, { refreshing: true, triedInRound: round });
  try {
    const source = await weatherSource();
    const { data, ...headers } = await source[kind](point.latitude, point.longitude, stored?.lastModified);
    const checkedAt = Date.now();
    const snapshot =
      data === undefined || (stored && isOlder(data, stored.data))
        ? stored && { ...stored, checkedAt, expiresAt: headers.expiresAt }
        : { data, checkedAt, ...headers };
    if (snapshot) await storeSnapshot(key, snapshot);
    setEntry(key, { snapshot, failure: snapshot ? null : 'unavailable', refreshing: false });
    return null;
  } catch (error) {
    setEntry(key, { failure: failureOf(error), refreshing: false });
    return failureOf(error);
  }
}

/** The one way weather reaches the device: from the database, then from the backend if stale. Never throws. */
export function refresh(kind: Kind, point: Point, force = false): Promise<Failure | null> {
  const key = snapshotKey(kind, point);
  const run = running.get(key) ?? update(kind, point, force).finally(() => running.delete(key));
  running.set(key, run);
  return run;
}

/** A refresh that the user asks for. */
export async function refreshPlace(point: Point): Promise<Failure | null> {
  const failures = await Promise.all(KINDS.map((kind) => refresh(kind, point, true)));
  return failures.find(Boolean) ?? null;
}
