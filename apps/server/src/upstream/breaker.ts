import { circuitBreaker, CircuitState, ConsecutiveBreaker, handleType } from 'cockatiel';
import type { Log } from '../log';
import { type FailureReason, ProviderError } from './errors';
import type { Product } from './products';

const FAILURES_IN_A_ROW = 5;
const OPEN_MS = 15_000;
/** A 400 or 404 is about one request, and a 429 or 403 has its own pause. */
const OUTAGES: FailureReason[] = ['unreachable', 'timeout', 'failed', 'unreadable'];

/** Stops calling a product that keeps failing, and tries one call now and then. */
export class Breaker {
  private readonly policy = circuitBreaker(
    handleType(ProviderError, ({ reason }) => OUTAGES.includes(reason)),
    { breaker: new ConsecutiveBreaker(FAILURES_IN_A_ROW), halfOpenAfter: OPEN_MS },
  );
  private retryAt = 0;

  constructor(product: Product, log: Log) {
    this.policy.onBreak(() => {
      if (this.retryAt === 0)
        log.warn({ product }, 'A provider keeps failing, and is left alone for a while.');
      this.retryAt = Date.now() + OPEN_MS;
    });
    this.policy.onReset(() => {
      log.info({ product }, 'A provider is answering again.');
      this.retryAt = 0;
    });
  }

  get isOpen(): boolean {
    return this.policy.state === CircuitState.HalfOpen || this.retryAt > Date.now();
  }

  /** Throws while it is open, and during the trial call, for which cockatiel would make others wait. */
  check(): void {
    if (this.isOpen) throw new ProviderError('breaker', OPEN_MS);
  }

  run<Value>(call: () => Promise<Value>): Promise<Value> {
    this.check();
    return this.policy.execute(call);
  }
}
