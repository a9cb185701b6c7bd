import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { Storage } from './storageTypes';

// One connection, opened once: a second can kill the first on Android.
let connection: SQLiteDatabase | undefined;

function database(): SQLiteDatabase {
  if (connection) return connection;
  const opened = openDatabaseSync('weather.db');
  opened.execSync('CREATE TABLE IF NOT EXISTS documents (key TEXT PRIMARY KEY, value TEXT NOT NULL)');
  return (connection = opened);
}

const read = (key: string): string | null =>
  database().getFirstSync<{ value: string }>('SELECT value FROM documents WHERE key = ?', [key])?.value ??
  null;

export const storage: Storage = {
  get: (key) => Promise.resolve(key).then(read),
  write: (keys, change) =>
    Promise.resolve().then(() =>
      // The asynchronous form would take in unrelated queries.
      database().withTransactionSync(() => {
        const batch = change(Object.fromEntries(keys.map((key) => [key, read(key)])));
        for (const [key, value] of Object.entries(batch)) {
          if (value === null) database().runSync('DELETE FROM documents WHERE key = ?', [key]);
          else database().runSync('INSERT OR REPLACE INTO documents VALUES (?, ?)', [key, value]);
        }
      }),
    ),
};
