import { DAY_MS, HOUR_MS, MINUTE_MS } from '@weather/core/time';
import type { SharedStore } from '../sharedStore';
import { ProviderError } from './errors';
import type { Provider } from './products';

/** For a refusal that names no time. It doubles each time that the next call is refused too. */
const FIRST_PAUSE_MS = { throttled: MINUTE_MS, blocked: 10 * MINUTE_MS };
const LONGEST_GUESS_MS = HOUR_MS;

/** Stops every replica's calls to a provider that has answered 429 or 403. */
export class Pause {
  /** After a start or a pause, one call finds out whether we are welcome before any other goes. */
  isOnTrial = true;
  private until = 0;
  private refusals = 0;

  constructor(
    private readonly provider: Provider,
    private readonly shared: SharedStore,
  ) {}

  private get key(): string {
    return `pause:${this.provider}`;
  }

  get isOn(): boolean {
    return this.until > Date.now();
  }

  /** Throws while it lasts. */
  check(): void {
    if (this.isOn) throw new ProviderError('paused', this.until - Date.now());
  }

  /** Takes up a pause that another replica, or this one before a restart, began. */
  async catchUp(): Promise<void> {
    const leftMs = (await this.shared.run((redis) => redis.pttl(this.key))) ?? 0;
    if (leftMs > 0) this.hold(leftMs);
  }

  /** Returns its length. */
  begin(reason: keyof typeof FIRST_PAUSE_MS, askedMs: number | undefined): number {
    // Calls that were already on their way are refused too, and are not a second offence.
    if (!this.isOn) this.refusals += 1;
    const guessMs = Math.min(LONGEST_GUESS_MS, FIRST_PAUSE_MS[reason] * 2 ** Math.max(0, this.refusals - 1));
    this.hold(Math.min(DAY_MS, askedMs ?? guessMs));
    const leftMs = Math.max(1, this.until - Date.now());
    void this.shared.run((redis) => redis.set(this.key, 1, 'PX', leftMs));
    return leftMs;
  }

  /** A call ended without being refused. */
  passTrial(): void {
    if (this.isOn) return;
    this.isOnTrial = false;
    this.refusals = 0;
  }

  private hold(ms: number): void {
    this.until = Math.max(this.until, Date.now() + ms);
    this.isOnTrial = true;
  }
}
