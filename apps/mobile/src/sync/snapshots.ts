import { type Point, pointKey } from '@weather/core/geo';
import * as v from 'valibot';
import { readDocument, writeDocument } from '@/data/documents';
import { storage } from '@/data/storage';
import { type Kind, type Replies, REPLY_SCHEMAS } from '@/data/weatherSource';
import { appState, type Snapshot, useStore } from './store';

export const KINDS: Kind[] = ['forecast', 'air', 'tide'];

export const snapshotKey = (kind: Kind, point: Point): string => `${kind}:${pointKey(point)}`;
export const snapshotKeys = (point: Point): string[] => KINDS.map((kind) => snapshotKey(kind, point));

/** An unreadable snapshot counts as none, since it can be fetched again. */
export async function loadSnapshot(kind: Kind, point: Point): Promise<Snapshot<Replies[Kind]> | undefined> {
  const schema = v.object({
    data: REPLY_SCHEMAS[kind],
    checkedAt: v.number(),
    lastModified: v.nullable(v.string()),
    expiresAt: v.nullable(v.number()),
  });
  try {
    const text = await storage.get(snapshotKey(kind, point));
    const snapshot = text === null ? undefined : readDocument(schema, text);
    // Stored sample weather is never fresh, so that a real backend replaces it at once.
    return snapshot?.data?.source === 'sample' ? { ...snapshot, checkedAt: 0, lastModified: null } : snapshot;
  } catch {
    return undefined;
  }
}

/** Keeps a saved place's weather. A preview's stays in memory, as does any that the disk has no room for. */
export async function storeSnapshot(key: string, snapshot: Snapshot<unknown>): Promise<void> {
  if (!appState().places.flatMap(snapshotKeys).includes(key)) return;
  await storage.write([], () => ({ [key]: writeDocument(snapshot) })).catch(() => undefined);
}

/** Writes what was fetched for a place before it was saved. */
export async function keepSnapshots(point: Point): Promise<void> {
  const { entries } = useStore.getState();
  for (const key of snapshotKeys(point)) {
    const snapshot = entries[key]?.snapshot;
    if (snapshot) await storeSnapshot(key, snapshot);
  }
}
