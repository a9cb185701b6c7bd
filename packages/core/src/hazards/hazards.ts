import type { AlertChoices } from '../device';
import { POLLEN_TYPES } from '../schema';
import { HOUR_MS } from '../time';
import { findHazardHours, type Hazard, type HazardSeries } from './hazardHours';
import { type AlertKind, type Gauge, LIMITS, SEVERITIES } from './table';

/** This long without a hazard separates two of the same kind. */
export const CLEAR_GAP_MS = 6 * HOUR_MS;

/** Among equally severe hazards, the most dangerous first. */
export const ALERT_KINDS = [
  'ice',
  'thunder',
  'wind',
  'heavyRain',
  'snow',
  'heat',
  'cold',
  'airQuality',
  'uv',
  'frost',
  'pollen',
] as const satisfies readonly AlertKind[];

export const GAUGES = [...(Object.keys(LIMITS) as Gauge[]), ...POLLEN_TYPES];

type Graded = Pick<Hazard, 'severity'>;
const severeFirst = (a: Graded, b: Graded): number =>
  SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity);

/** Sorts by severity, then by the kind's danger, then by time. */
export const worstFirst = (a: Omit<Hazard, 'peak'>, b: Omit<Hazard, 'peak'>): number =>
  severeFirst(a, b) || ALERT_KINDS.indexOf(a.kind) - ALERT_KINDS.indexOf(b.kind) || a.from - b.from;

function peakFirst({ kind, peak: a }: Hazard, { peak: b }: Hazard, preferred?: Gauge): number {
  if (!a || !b) return Number(!a) - Number(!b);
  const order = [preferred, ...GAUGES];
  if (a.gauge !== b.gauge) return order.indexOf(a.gauge) - order.indexOf(b.gauge);
  return kind === 'cold' || kind === 'frost' ? a.value - b.value : b.value - a.value;
}

interface Run extends Pick<Hazard, 'kind' | 'from' | 'to'> {
  hours: Hazard[];
}

function runsOf(hazardHours: readonly Hazard[]): Run[] {
  const runs: Run[] = [];
  for (const hour of hazardHours) {
    const run = runs.find(({ kind, to }) => kind === hour.kind && hour.from - to < CLEAR_GAP_MS);
    if (run) {
      run.to = Math.max(run.to, hour.to);
      run.hours.push(hour);
    } else runs.push({ kind: hour.kind, from: hour.from, to: hour.to, hours: [hour] });
  }
  return runs;
}

/**
 * The hazards with an hour between `from` and `to`, worst first. Severity and peak are those of that period;
 * the times are the whole hazard's, so that it is never said to end where the period does. The peak is
 * read on the `preferred` gauge where that is as severe as any.
 */
export function hazardsBetween(
  hazardHours: readonly Hazard[],
  from: number,
  to: number,
  preferred?: Gauge,
): Hazard[] {
  return runsOf(hazardHours)
    .flatMap((run) => {
      const [worst] = run.hours
        .filter((hour) => hour.from < to && hour.to > from)
        .sort((a, b) => severeFirst(a, b) || peakFirst(a, b, preferred));
      return worst ? { ...worst, from: run.from, to: run.to } : [];
    })
    .sort(worstFirst);
}

/** For one period. To judge many periods, call `findHazardHours` once and `hazardsBetween` for each. */
export const findHazards = (
  series: HazardSeries,
  period: { from: number; to: number },
  choices?: AlertChoices,
): Hazard[] => hazardsBetween(findHazardHours(series, choices), period.from, period.to);
