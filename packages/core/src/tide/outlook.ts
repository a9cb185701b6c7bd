import type { TideExtreme, Zone } from '../schema';
import { addDays, localDate, toMs } from '../time';
import { tideAt, type TideCurve, type TideState } from './curve';
import { hasAlmostNoTide } from './range';

const TABLE_DAYS = 7;

export type TideNow =
  | { kind: 'almostNone' }
  /** `next` is the high that the water is rising to, or the low that it is falling to. */
  | ({ kind: 'moving'; next: TideExtreme | null } & TideState);

/** What the water is doing, or null when the curve does not reach that moment. */
export function tideNow(tide: TideCurve, now: number): TideNow | null {
  const state = tideAt(tide, now);
  if (!state) return null;
  if (hasAlmostNoTide(tide)) return { kind: 'almostNone' };
  const next = tide.extremes.find(({ time }) => toMs(time) > now);
  return { kind: 'moving', ...state, next: next?.type === (state.rising ? 'high' : 'low') ? next : null };
}

export interface TideDay {
  date: string;
  extremes: TideExtreme[];
}

/** The week's highs and lows by local day, from today. A later day that the curve does not finish is left out. */
export function tideTable({ points, extremes }: TideCurve, zone: Zone, now: number): TideDay[] {
  const today = localDate(zone, now);
  const last = points.at(-1);
  const unfinished = last ? localDate(zone, toMs(last.time)) : today;
  return Array.from({ length: TABLE_DAYS }, (_, offset) => addDays(today, offset))
    .filter((date) => date === today || date < unfinished)
    .map((date) => ({ date, extremes: extremes.filter(({ time }) => localDate(zone, toMs(time)) === date) }))
    .filter((day) => day.extremes.length > 0);
}
