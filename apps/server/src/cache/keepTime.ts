import { lerp } from '@weather/core/math';
import type { Shortage } from '../upstream';

/** Fixed, or longer as Open-Meteo's budget runs short. `spent` is twice `short` unless given. */
export type KeepMs = number | { normal: number; short: number; spent?: number };

export function keepTime(keep: KeepMs, shortage: Shortage): number {
  if (typeof keep === 'number') return keep;
  return shortage === 'spent' ? (keep.spent ?? 2 * keep.short) : lerp(keep.normal, keep.short, shortage);
}
