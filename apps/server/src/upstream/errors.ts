export type FailureReason =
  // The call was made.
  | 'unreachable'
  | 'timeout'
  | 'failed'
  | 'unreadable'
  | 'rejected'
  | 'throttled'
  | 'blocked'
  // It was not.
  | 'paused'
  | 'breaker'
  | 'busy'
  | 'budget'
  | 'client-limit'
  | 'client-share';

/** A provider gave no usable answer, or could not be asked. It holds nothing of the request, so it is safe to log. */
export class ProviderError extends Error {
  constructor(
    readonly reason: FailureReason,
    /** When trying again may work, where that is known. */
    readonly retryAfterMs?: number,
  ) {
    super(reason);
  }
}

/** True of refusals that another client would not have met. */
export const isClientsOwn = (reason: FailureReason): boolean =>
  reason === 'client-limit' || reason === 'client-share';

/** For data that a reply can do without: `await load().catch(nullIfUnavailable)`. Bugs still throw. */
export function nullIfUnavailable(error: unknown): null {
  if (error instanceof ProviderError) return null;
  throw error;
}
