import type { DataCache } from './cache';
import type { Settings } from './settings';
import type { Upstream } from './upstream';

/** All that the making of one reply may use. */
export interface Context {
  settings: Settings;
  /** When the request came. */
  now: number;
  cache: DataCache;
  /** Charges this request's client, and keeps to its deadline. */
  upstream: Upstream;
}
