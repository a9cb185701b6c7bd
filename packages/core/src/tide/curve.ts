import { lerp } from '../math';
import type { Tide } from '../schema';
import { toMs } from '../time';

export type TideCurve = Pick<Tide, 'points' | 'extremes'>;

export interface TideState {
  heightM: number;
  rising: boolean;
}

/**
 * Reads the water at any time, or null outside the curve. The highs and lows join the samples, so the tide
 * turns at their minute. Direction comes from the curve, since two highs can follow each other.
 */
export function tideReader({ points, extremes }: TideCurve): (ms: number) => TideState | null {
  const heights = new Map([...points, ...extremes].map(({ time, heightM }) => [toMs(time), heightM]));
  const curve = [...heights].map(([time, heightM]) => ({ time, heightM })).sort((a, b) => a.time - b.time);
  const turns = new Map(extremes.map(({ time, type }) => [toMs(time), type]));

  // Beside a turn, and on level water, rounded heights cannot tell the direction: the turn does.
  const risesFrom = (index: number): boolean => {
    const [from, to] = [curve[index], curve[index + 1]];
    if (!from || !to) return false;
    if (turns.has(from.time)) return turns.get(from.time) === 'low';
    if (turns.has(to.time)) return turns.get(to.time) === 'high';
    return from.heightM === to.heightM ? risesFrom(index + 1) : to.heightM > from.heightM;
  };

  return (ms) => {
    const index = curve.findIndex(({ time }) => time > ms) - 1;
    const [from, to] = [curve[index], curve[index + 1]];
    if (!from || !to) return null;
    const share = (ms - from.time) / (to.time - from.time);
    return { heightM: lerp(from.heightM, to.heightM, share), rising: risesFrom(index) };
  };
}

/** The water at one time. For many times, keep a `tideReader`. */
export const tideAt = (tide: TideCurve, ms: number): TideState | null => tideReader(tide)(ms);
