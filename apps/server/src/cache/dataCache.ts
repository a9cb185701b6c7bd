import { OUT_OF_DATE_MS } from '@weather/core/forecast';
import { MINUTE_MS } from '@weather/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { isClientsOwn, ProviderError, type Shortage } from '../upstream';
import type { DataStore, Entry } from './dataStore';
import { type KeepMs, keepTime } from './keepTime';

export interface Cached<Value> extends Entry<Value> {
  /** When to look again. Soon, for old data that stands in during an outage. */
  freshUntil: number;
}

export interface Wanted<Value> {
  /** Starts with the data's name, as in `air:60.4,5.3`. */
  key: string;
  keepMs: KeepMs | ((value: Value, fetchedAt: number) => KeepMs);
  /** The greatest age at which old data stands in when `load` fails. 48 hours unless given. */
  staleMs?: number;
  /** How long to wait for `load`, if not until the request's deadline. It runs on, and fills the cache. */
  patienceMs?: number;
  /** The value must survive JSON. */
  load: (previous: Value | undefined) => Promise<Value>;
}

export interface Cache {
  /** Fresh data, loaded once however many ask, or old data if the provider fails. */
  get<Value>(wanted: Wanted<Value>): Promise<Cached<Value>>;
  /** What is left from the last 48 hours, after a `get` has failed. */
  old<Value>(key: string): Cached<Value> | undefined;
}

const RETRY_MS = MINUTE_MS;
/** With old data in hand, a slow provider is not waited out. */
const PATIENCE_WITH_OLD_MS = 2500;
const LEASE_POLL_MS = 40;

function within<Value>(ms: number, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ProviderError('timeout')), Math.max(0, ms));
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function standIn<Value>(
  entry: Entry<Value> | undefined,
  staleMs = OUT_OF_DATE_MS,
): Cached<Value> | undefined {
  const now = Date.now();
  return entry && now - entry.fetchedAt < staleMs ? { ...entry, freshUntil: now + RETRY_MS } : undefined;
}

/** Decides when provider data is fresh, who loads it, and what stands in when loading fails. */
export class DataCache {
  private readonly loading = new Map<string, Promise<Cached<unknown>>>();

  constructor(
    private readonly store: DataStore,
    private readonly shortage: () => Shortage,
  ) {}

  /** The cache for a request that must be answered in `ms`. */
  forRequest(ms: number): Cache {
    const deadline = performance.now() + ms;
    return { get: (wanted) => this.get(wanted, deadline), old: (key) => standIn(this.store.own(key)) };
  }

  private dated<Value>(entry: Entry<Value>, { keepMs }: Wanted<Value>): Cached<Value> {
    const keep = typeof keepMs === 'function' ? keepMs(entry.value, entry.fetchedAt) : keepMs;
    return { ...entry, freshUntil: entry.fetchedAt + keepTime(keep, this.shortage()) };
  }

  private fresh<Value>(entry: Entry<Value> | undefined, wanted: Wanted<Value>): Cached<Value> | undefined {
    const cached = entry && this.dated(entry, wanted);
    return cached && cached.freshUntil > Date.now() ? cached : undefined;
  }

  private async get<Value>(wanted: Wanted<Value>, deadline: number): Promise<Cached<Value>> {
    const own = this.store.own<Value>(wanted.key);
    const fresh = this.fresh(own, wanted);
    if (fresh) return fresh;
    const patienceMs = wanted.patienceMs ?? (standIn(own, wanted.staleMs) ? PATIENCE_WITH_OLD_MS : Infinity);
    try {
      return await within(Math.min(patienceMs, deadline - performance.now()), this.loadOnce(wanted, own));
    } catch (error) {
      // The attempt may have brought another replica's old data.
      const old =
        error instanceof ProviderError && standIn(this.store.own<Value>(wanted.key), wanted.staleMs);
      if (old) return old;
      throw error;
    }
  }

  private loadOnce<Value>(wanted: Wanted<Value>, own: Entry<Value> | undefined): Promise<Cached<Value>> {
    const running = this.loading.get(wanted.key) as Promise<Cached<Value>> | undefined;
    if (running) {
      // One client's limit must not fail another that happened to wait on its load.
      return running.catch((error: unknown) => {
        if (error instanceof ProviderError && isClientsOwn(error.reason)) return this.loadOnce(wanted, own);
        throw error;
      });
    }
    const started = this.loadUnderLease(wanted, own).finally(() => this.loading.delete(wanted.key));
    this.loading.set(wanted.key, started);
    return started;
  }

  private async loadUnderLease<Value>(
    wanted: Wanted<Value>,
    known: Entry<Value> | undefined,
  ): Promise<Cached<Value>> {
    const { key, load } = wanted;
    for (;;) {
      const release = await this.store.lease(key);
      try {
        known = (await this.store.newer<Value>(key, known?.fetchedAt)) ?? known;
        const fresh = this.fresh(known, wanted);
        if (fresh) return fresh;
        if (release) {
          const fetchedAt = Date.now();
          const loaded = this.dated({ fetchedAt, value: await load(known?.value) }, wanted);
          await this.store.write(key, loaded, loaded.freshUntil - fetchedAt);
          return loaded;
        }
      } finally {
        release?.();
      }
      await sleep(LEASE_POLL_MS);
    }
  }
}
