import { type Figure, lerp, round, turnBetween, wrapDegrees } from '../math';
import type { Current, Hour } from '../schema';
import { HOUR_MS, toMs } from '../time';
import { feelsLikeC } from './feelsLike';
import { endOf, hourAt } from './hours';

type InstantField = Exclude<keyof Current, 'feelsLikeC' | 'conditionCode'>;

/** Sets feels-like by our own rule, whatever a reply said. */
export function withFeelsLike(current: Omit<Current, 'feelsLikeC'>): Current {
  const feels = feelsLikeC(current);
  return { ...current, feelsLikeC: feels === null ? null : round(feels, 1) };
}

/** The weather at `now`, between the entries on either side. Null when the hours do not reach it. */
export function currentFromHours(hours: readonly Hour[], now: number): Current | null {
  // MET's series may start at the coming hour.
  const hour = hourAt(hours, now) ?? hourAt(hours.slice(0, 1), now + HOUR_MS);
  if (!hour) return null;
  const next = hourAt(hours, endOf(hour));
  const share = Math.max(0, (now - toMs(hour.time)) / (endOf(hour) - toMs(hour.time)));

  const between = (field: InstantField, decimals: number): Figure => {
    const from = hour[field];
    if (from === null) return null;
    const to = next?.[field] ?? from;
    if (field !== 'windDirDeg') return round(lerp(from, to, share), decimals);
    return wrapDegrees(round(from + turnBetween(from, to) * share));
  };

  return withFeelsLike({
    tempC: between('tempC', 1),
    humidityPct: between('humidityPct', 0),
    pressureHpa: between('pressureHpa', 1),
    uvIndex: between('uvIndex', 1),
    dewPointC: between('dewPointC', 1),
    cloudPct: between('cloudPct', 0),
    windMs: between('windMs', 1),
    windDirDeg: between('windDirDeg', 0),
    conditionCode: hour.conditionCode,
  });
}
