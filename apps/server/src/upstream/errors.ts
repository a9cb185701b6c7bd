import type { Product } from './products';

export type FailureReason =
  | 'unreachable'
  | 'timeout'
  | 'status'
  | 'unreadable'
  | 'throttled'
  | 'breaker'
  | 'busy'
  | 'budget'
  | 'client-limit';

const DEFAULT_RETRY_MS = 30_000;

/** A provider gave no usable answer, or could not be asked. It holds nothing of the request, so it is safe to log. */
export class ProviderError extends Error {
  constructor(
    readonly product: Product,
    readonly reason: FailureReason,
    readonly retryAfterMs = DEFAULT_RETRY_MS,
  ) {
    super(`${product}: ${reason}`);
  }
}

/** For data that a reply can do without: `await load().catch(nullIfUnavailable)`. Bugs still throw. */
export function nullIfUnavailable(error: unknown): null {
  if (error instanceof ProviderError) return null;
  throw error;
}
