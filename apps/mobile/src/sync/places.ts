import { MAX_PLACES, type Place } from '@weather/core/device';
import { duplicateKey } from '@weather/core/geo';
import type { PlaceMatch } from '@weather/core/schema';
import { toInstant } from '@weather/core/time';
import { randomUUID } from 'expo-crypto';
import { writeDocument } from '@/data/documents';
import { readPlaces } from './boot';
import { save } from './save';
import { keepSnapshots, snapshotKeys } from './snapshots';
import { useStore } from './store';

export const toPlace = (match: PlaceMatch): Place => ({
  ...match,
  id: randomUUID(),
  customName: null,
  isCurrent: false,
  sortOrder: 0,
  alertsOn: true,
  isWidget: false,
  createdAt: toInstant(Date.now()),
});

/** Changes the list as it is stored, which another tab may have changed, and drops weather that no place uses. */
export const changePlaces = (change: (places: Place[]) => Place[]): Promise<boolean> =>
  save(['places'], (stored) => {
    const before = readPlaces(stored.places);
    const after = change(before);
    const widget = after.find((place) => place.isWidget) ?? after[0];
    const inUse = after.flatMap(snapshotKeys);
    const unused = before.flatMap(snapshotKeys).filter((key) => !inUse.includes(key));
    return {
      ...Object.fromEntries(unused.map((key) => [key, null])),
      places: writeDocument(
        after.map((place, sortOrder) => ({ ...place, sortOrder, isWidget: place === widget })),
      ),
    };
  });

export type SaveOutcome = 'saved' | 'duplicate' | 'limit' | 'failed';

function refusalOf(places: Place[], match: PlaceMatch): SaveOutcome | null {
  const saved = places.filter((place) => !place.isCurrent);
  if (saved.some((place) => duplicateKey(place) === duplicateKey(match))) return 'duplicate';
  return saved.length >= MAX_PLACES ? 'limit' : null;
}

/** Adds a place at `index`, or last, and selects it. */
export async function addPlace(place: Place, index = Infinity): Promise<SaveOutcome> {
  const result: { refusal?: SaveOutcome | null } = {};
  const written = await changePlaces((places) => {
    result.refusal = place.isCurrent ? null : refusalOf(places, place);
    if (result.refusal) return places;
    const others = place.isWidget ? places.map((other) => ({ ...other, isWidget: false })) : places;
    return [...others.slice(0, index), place, ...others.slice(index)];
  });
  if (!written) return 'failed';
  if (result.refusal) return result.refusal;
  useStore.setState({ selectedId: place.id });
  await keepSnapshots(place);
  return 'saved';
}

export const removePlace = (id: string): Promise<boolean> =>
  changePlaces((places) => places.filter((place) => place.id !== id));

/** An empty name restores the original. */
export const renamePlace = (id: string, name: string): Promise<boolean> =>
  changePlaces((places) =>
    places.map((place) => (place.id === id ? { ...place, customName: name.trim() || null } : place)),
  );

export const movePlace = (id: string, index: number): Promise<boolean> =>
  changePlaces((places) => {
    const others = places.filter((place) => place.id !== id);
    return [...others.slice(0, index), ...places.filter((place) => place.id === id), ...others.slice(index)];
  });
