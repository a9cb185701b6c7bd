export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Replies carry ISO instants; all arithmetic is on milliseconds since 1970. */
export const toMs = (instant: string): number => Date.parse(instant);

export const toInstant = (ms: number): string => `${new Date(ms).toISOString().slice(0, 19)}Z`;

export const floorTo = (ms: number, stepMs: number): number => Math.floor(ms / stepMs) * stepMs;
