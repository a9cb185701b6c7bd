import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from '@weather/core/time';

export const WINDOWS = ['minute', 'hour', 'day', 'month'] as const;
export type Window = (typeof WINDOWS)[number];

const SPAN_MS = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };

/** Windows follow the UTC clock and calendar, as Open-Meteo's counts do. */
export function windowEnd(window: Window, now: number): number {
  if (window !== 'month') return floorTo(now, SPAN_MS[window]) + SPAN_MS[window];
  const date = new Date(now);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
}
