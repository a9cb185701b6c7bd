import { onTestFinished, vi } from 'vitest';

/** Stops the date at a time until the test ends. Timers still run. */
export function setClock(time) {
  vi.setSystemTime(time);
  onTestFinished(() => vi.useRealTimers());
}
