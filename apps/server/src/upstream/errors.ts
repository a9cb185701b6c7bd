export type FailureReason =
  | 'unreachable'
  | 'timeout'
  | 'status'
  | 'unreadable'
  | 'throttled'
  | 'breaker'
  | 'busy'
  | 'budget'
  | 'client-share'
  | 'client-limit';

const DEFAULT_RETRY_MS = 30_000;

/** A provider gave no usable answer, or could not be asked. It holds nothing of the request, so it is safe to log. */
export class ProviderError extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly retryAfterMs = DEFAULT_RETRY_MS,
  ) {
    super(reason);
  }
}

/** For data that a reply can do without: `await load().catch(nullIfUnavailable)`. Bugs still throw. */
export function nullIfUnavailable(error: unknown): null {
  if (error instanceof ProviderError) return null;
  throw error;
}
