import { type PrecipKind, precipKindOf, traitsOf } from '../conditions';
import { endOf, hourAt, type WeatherNow } from '../forecast';
import { toMs } from '../time';
import { conditionNow, knownQuarters } from './conditionNow';
import { type RainRisk, rainRisk, WET_MM_PER_HOUR } from './rainRisk';

export interface Span {
  from: number;
  to: number;
}

/** A stretch of time in which rain or snow is, may be or is not falling. A null risk is a gap. */
export interface Stretch extends Span {
  risk: RainRisk | null;
  kind: PrecipKind;
}

/** What falls in a span, with no holes: by the quarter hour where that is known, and otherwise by the hour. */
export function rainTimeline(weather: WeatherNow, span: Span): Stretch[] {
  const { hours, now } = weather;
  const quarters = knownQuarters(weather.nowcast);
  const edges = [
    ...quarters.flatMap(({ from, to }) => [from, to]),
    ...hours.flatMap((hour) => [toMs(hour.time), endOf(hour)]),
  ].filter((edge) => edge > span.from && edge < span.to);
  const starts = [...new Set([span.from, ...edges])].sort((a, b) => a - b);

  return starts.map((from, index) => {
    const to = starts[index + 1] ?? span.to;
    const hour = hourAt(hours, from);
    const quarter = quarters.find((each) => each.from <= from && from < each.to);
    const kind = precipKindOf({
      conditionCode: hour?.conditionCode ?? null,
      tempC: hour?.tempC ?? null,
      snow: quarter?.snow || hour?.snow,
    });
    let risk = hour ? rainRisk(hour) : null;
    if (quarter) risk = quarter.mmPerHour >= WET_MM_PER_HOUR ? 'likely' : 'dry';
    if (from !== now) return { from, to, risk, kind };

    const conditionCode = conditionNow(weather);
    if (traitsOf(conditionCode).falls === null) {
      return { from, to, kind, risk: risk === 'likely' ? 'possible' : risk };
    }
    const kindNow = precipKindOf({ conditionCode, tempC: null, snow: kind === 'snow' });
    return { from, to, risk: 'likely', kind: kindNow };
  });
}

/** When something happens, seen from the start of a span. */
export type Timing =
  /** Under way, with no known end. */
  | { phase: 'now' }
  /** Under way to the span's end. */
  | { phase: 'lasting' }
  /** Under way, and back again after a break. */
  | { phase: 'onAndOff' }
  | { phase: 'until' | 'from'; time: number };

export interface WetSpell {
  risk: Exclude<RainRisk, 'dry'>;
  falls: 'rain' | 'snow';
  timing: Timing;
}

/** The first rain or snow in a timeline: the likely kind if there is any, otherwise the possible. */
export function firstWetSpell(timeline: readonly Stretch[]): WetSpell | null {
  const risk = timeline.some((stretch) => stretch.risk === 'likely') ? 'likely' : 'possible';
  const first = timeline.find((stretch) => stretch.risk === risk);
  if (!first) return null;
  const spell = (timing: Timing): WetSpell => ({
    risk,
    falls: first.kind === 'snow' ? 'snow' : 'rain',
    timing,
  });
  if (first !== timeline[0]) return spell({ phase: 'from', time: first.from });

  const end = timeline.find((stretch) => stretch.risk === 'dry' || stretch.risk === null);
  if (!end) return spell({ phase: 'lasting' });
  if (end.risk === null) return spell({ phase: 'now' });
  const returns = timeline.some((stretch) => stretch.from > end.from && stretch.risk === risk);
  return spell(returns ? { phase: 'onAndOff' } : { phase: 'until', time: end.from });
}

/** How far from its start a timeline is known to be dry. */
export const dryUntil = (timeline: readonly Stretch[]): number | undefined =>
  timeline.find((stretch) => stretch.risk !== 'dry')?.from ?? timeline.at(-1)?.to;
