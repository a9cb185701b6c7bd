import { OUT_OF_DATE_MS } from '@weather/core/forecast';
import { MINUTE_MS } from '@weather/core/time';
import { LRUCache } from 'lru-cache';
import { ProviderError } from '../upstream';

export interface Cached<Value> {
  value: Value;
  /** When the provider was asked. */
  fetchedAt: number;
  /** When to look again. Soon, for old data that stands in during an outage. */
  freshUntil: number;
}

/** Fixed, or longer as Open-Meteo's budget runs short. */
export type KeepMs = number | { normal: number; short: number };

export interface Wanted<Value> {
  /** Starts with the data's name, as in `air:60.4,5.3`. */
  key: string;
  keepMs: KeepMs | ((value: Value, fetchedAt: number) => KeepMs);
  /** The greatest age at which old data stands in when `load` fails. 48 hours unless given. */
  staleMs?: number;
  patienceMs?: number;
  /** The value must survive JSON. */
  load: (previous: Value | undefined) => Promise<Value>;
}

const RETRY_MS = MINUTE_MS;

export class DataCache {
  private readonly entries = new LRUCache<string, { value: unknown; fetchedAt: number }>({ max: 5000 });
  private readonly loading = new Map<string, Promise<Cached<unknown>>>();

  /** Fresh data, loaded once however many ask, or old data if the provider fails. */
  get<Value>(wanted: Wanted<Value>): Promise<Cached<Value>> {
    const flight =
      this.loading.get(wanted.key) ?? this.find(wanted).finally(() => this.loading.delete(wanted.key));
    this.loading.set(wanted.key, flight);
    return flight as Promise<Cached<Value>>;
  }

  old<Value>(key: string): Promise<Cached<Value> | undefined> {
    const old = this.entries.get(key);
    return Promise.resolve(old && ({ ...old, freshUntil: Date.now() + RETRY_MS } as Cached<Value>));
  }

  private async find<Value>({
    key,
    keepMs,
    staleMs = OUT_OF_DATE_MS,
    load,
  }: Wanted<Value>): Promise<Cached<Value>> {
    const dated = (entry: { value: Value; fetchedAt: number }): Cached<Value> => {
      const keep = typeof keepMs === 'function' ? keepMs(entry.value, entry.fetchedAt) : keepMs;
      return { ...entry, freshUntil: entry.fetchedAt + (typeof keep === 'number' ? keep : keep.normal) };
    };
    const now = Date.now();
    const old = this.entries.get(key) as { value: Value; fetchedAt: number } | undefined;
    if (old && dated(old).freshUntil > now) return dated(old);
    try {
      const entry = { value: await load(old?.value), fetchedAt: now };
      this.entries.set(key, entry);
      return dated(entry);
    } catch (error) {
      if (!(error instanceof ProviderError) || !old || now - old.fetchedAt > staleMs) throw error;
      return { ...old, freshUntil: now + RETRY_MS };
    }
  }
}
