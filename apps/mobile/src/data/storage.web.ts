import { type IDBPDatabase, openDB } from 'idb';
import type { Batch, Storage } from './storageTypes';

type Database = IDBPDatabase<{ documents: { key: string; value: string } }>;

let connection: Promise<Database> | undefined;
const database = (): Promise<Database> =>
  (connection ??= openDB('weather', 1, { upgrade: (opened) => void opened.createObjectStore('documents') }));

export const storage: Storage = {
  get: async (key) => (await (await database()).get('documents', key)) ?? null,
  async write(keys, change) {
    const { store, done } = (await database()).transaction('documents', 'readwrite');
    const stored: Batch = {};
    for (const key of keys) stored[key] = (await store.get(key)) ?? null;
    const writes = Object.entries(change(stored)).map(([key, value]) =>
      value === null ? store.delete(key) : store.put(value, key),
    );
    await Promise.all([...writes, done]);
  },
};
