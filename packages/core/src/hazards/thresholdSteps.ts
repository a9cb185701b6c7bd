import { round } from '../math';
import { fromMetric, measure, type Quantity, toMetric, type UnitName, type Units } from '../units';
import { STANDARD_THRESHOLDS, type Threshold, THRESHOLD_RANGES } from './table';

/** What each threshold measures, and its step in each unit where that is not 1. An index has no unit. */
const SCALES: Record<
  Threshold,
  { quantity?: Quantity; step?: number; steps?: Partial<Record<UnitName, number>> }
> = {
  heavyRain: { quantity: 'precip', steps: { in: 0.1 } },
  snow: { quantity: 'snow', steps: { in: 0.5 } },
  wind: { quantity: 'wind', steps: { kmh: 5, mph: 5, kn: 2 } },
  heat: { quantity: 'temp' },
  cold: { quantity: 'temp' },
  uv: {},
  aqiEu: { step: 10 },
  aqiUs: { step: 25 },
};

export const quantityOf = (threshold: Threshold): Quantity | undefined => SCALES[threshold].quantity;

/** The metric values that a threshold can take, ascending: round figures in the user's unit, and the standard one. */
export function thresholdSteps(threshold: Threshold, units: Units): number[] {
  const { quantity, step: plainStep = 1, steps } = SCALES[threshold];
  const shown = (metric: number): number => (quantity ? fromMetric(quantity, metric, units) : metric);
  const step = (quantity && steps?.[measure(quantity, 0, units).unit]) ?? plainStep;
  const standard = STANDARD_THRESHOLDS[threshold];
  const [min, max] = THRESHOLD_RANGES[threshold];
  const first = Math.ceil(round(shown(min) / step, 6));
  const last = Math.floor(round(shown(max) / step, 6));
  const grid = Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step)
    .filter((value) => Math.abs(value - shown(standard)) > step / 3)
    .map((value) => round(quantity ? toMetric(quantity, value, units) : value, 3));
  return [...grid, standard].sort((a, b) => a - b);
}
