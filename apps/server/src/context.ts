import type { Cache } from './cache';
import type { Settings } from './settings';
import type { Upstream } from './upstream';

/** All that the making of one reply may use. */
export interface Context {
  settings: Settings;
  /** When the request came. */
  now: number;
  /** Answers inside the request's deadline. */
  cache: Cache;
  /** Charges this request's client. */
  upstream: Upstream;
}
