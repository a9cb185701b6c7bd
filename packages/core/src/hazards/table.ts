import type { AlertChoices } from '../device';
import { clamp } from '../math';
import type { HazardKind } from '../schema';

export const SEVERITIES = ['moderate', 'severe'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Frost and pollen are found only for those who ask for them. */
export type AlertKind = HazardKind | 'frost' | 'pollen';

/** A threshold that the user may move. */
export type Threshold = keyof AlertChoices['thresholds'];

interface Limit {
  kind: AlertKind;
  crosses: 'atLeast' | 'above' | 'atMost';
  moderate: number;
  severe: number | null;
  /** The personal threshold that moves it. */
  follows?: Threshold;
}

/**
 * The one table behind alerts, advice and scores, in mm, cm, m/s, °C and index points. Where two gauges of a
 * kind are equally severe, the earlier one describes the hazard.
 */
export const LIMITS = {
  rain1h: { kind: 'heavyRain', crosses: 'atLeast', moderate: 10, severe: 15, follows: 'heavyRain' },
  rain6h: { kind: 'heavyRain', crosses: 'atLeast', moderate: 30, severe: 45, follows: 'heavyRain' },
  snow6h: { kind: 'snow', crosses: 'atLeast', moderate: 5, severe: 7.5, follows: 'snow' },
  gust: { kind: 'wind', crosses: 'atLeast', moderate: 20, severe: 30, follows: 'wind' },
  /** Read only where gusts are unknown. */
  sustainedWind: { kind: 'wind', crosses: 'atLeast', moderate: 14, severe: 21, follows: 'wind' },
  high: { kind: 'heat', crosses: 'atLeast', moderate: 35, severe: 40, follows: 'heat' },
  feelsHigh: { kind: 'heat', crosses: 'atLeast', moderate: 41, severe: 52.5, follows: 'heat' },
  low: { kind: 'cold', crosses: 'atMost', moderate: -20, severe: -30, follows: 'cold' },
  feelsLow: { kind: 'cold', crosses: 'atMost', moderate: -28, severe: -40, follows: 'cold' },
  uv: { kind: 'uv', crosses: 'atLeast', moderate: 8, severe: 12, follows: 'uv' },
  aqiEu: { kind: 'airQuality', crosses: 'above', moderate: 80, severe: 120, follows: 'aqiEu' },
  aqiUs: { kind: 'airQuality', crosses: 'above', moderate: 150, severe: 225, follows: 'aqiUs' },
  /** Any freezing-rain hour counts, however little falls. */
  ice6h: { kind: 'ice', crosses: 'atLeast', moderate: 0, severe: 3 },
  frost: { kind: 'frost', crosses: 'atMost', moderate: 0, severe: null },
} satisfies Record<string, Limit>;

export type Gauge = keyof typeof LIMITS;

export const STANDARD_THRESHOLDS: Record<Threshold, number> = {
  heavyRain: LIMITS.rain1h.moderate,
  snow: LIMITS.snow6h.moderate,
  wind: LIMITS.gust.moderate,
  heat: LIMITS.high.moderate,
  cold: LIMITS.low.moderate,
  uv: LIMITS.uv.moderate,
  aqiEu: LIMITS.aqiEu.moderate,
  aqiUs: LIMITS.aqiUs.moderate,
};

/** How far each may be moved. */
export const THRESHOLD_RANGES: Record<Threshold, [min: number, max: number]> = {
  heavyRain: [2, 30],
  snow: [1, 20],
  wind: [8, 35],
  heat: [25, 45],
  cold: [-40, 0],
  uv: [3, 12],
  aqiEu: [40, 120],
  aqiUs: [50, 300],
};

export type Thresholds = AlertChoices['thresholds'];

/** The threshold in force. One from outside its range, as an edited backup may hold, counts as the nearest end. */
export const thresholdOf = (threshold: Threshold, thresholds: Thresholds): number =>
  clamp(thresholds[threshold] ?? STANDARD_THRESHOLDS[threshold], ...THRESHOLD_RANGES[threshold]);

/** Where a gauge's hazard begins. Moving a threshold shifts its temperatures, and scales its other gauges. */
export function limitOf(gauge: Gauge, thresholds: Thresholds = {}): number {
  const { moderate, follows }: Limit = LIMITS[gauge];
  if (!follows || thresholds[follows] === undefined) return moderate;
  const personal = thresholdOf(follows, thresholds);
  const standard = STANDARD_THRESHOLDS[follows];
  return follows === 'heat' || follows === 'cold'
    ? personal + (moderate - standard)
    : personal * (moderate / standard);
}

/** Null below the threshold. "Severe" does not move with a personal threshold: it means the same for everyone. */
export function severityOf(gauge: Gauge, value: number, thresholds?: Thresholds): Severity | null {
  const { crosses, severe }: Limit = LIMITS[gauge];
  const passes = (limit: number): boolean =>
    crosses === 'atMost' ? value <= limit : crosses === 'above' ? value > limit : value >= limit;
  if (!passes(limitOf(gauge, thresholds))) return null;
  return severe !== null && passes(severe) ? 'severe' : 'moderate';
}
