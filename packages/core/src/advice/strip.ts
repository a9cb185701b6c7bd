import { endOf, hoursBetween, QUARTER_MS, type WeatherNow } from '../forecast';
import type { Figure } from '../math';
import { HOUR_MS, toMs } from '../time';
import { knownQuarters } from './conditionNow';
import { mmPerHour } from './rainRisk';
import { dryUntil, firstWetSpell, rainTimeline, type Span, type WetSpell } from './timeline';

const STRIP_MS = 2 * HOUR_MS;

export interface StripBar extends Span {
  mmPerHour: Figure;
  snow: boolean;
}

export type StripOutlook =
  | ({ kind: 'wet' } & WetSpell)
  /** `until` is set where the data stops short of two hours. */
  | { kind: 'dry'; until: number | null }
  | { kind: 'unknown' };

export interface RainStrip {
  step: 'quarter' | 'hour';
  bars: StripBar[];
  outlook: StripOutlook;
}

/** The next two hours' rain and snow, by the quarter hour where that is known. */
export function rainStrip(weather: WeatherNow): RainStrip {
  const { now, nowcast, hours } = weather;
  const quarters = knownQuarters(nowcast);
  const step = quarters.length > 0 ? 'quarter' : 'hour';
  const timeline = rainTimeline(weather, { from: now, to: quarters.at(-1)?.to ?? now + STRIP_MS });
  const isSnowAt = (from: number): boolean => timeline.find(({ to }) => to > from)?.kind === 'snow';

  const bars =
    step === 'quarter'
      ? nowcast.map(({ time }) => ({
          from: toMs(time),
          to: toMs(time) + QUARTER_MS,
          mmPerHour: quarters.find(({ from }) => from === toMs(time))?.mmPerHour ?? null,
        }))
      : hoursBetween(hours, now, now + STRIP_MS).map((hour) => ({
          from: toMs(hour.time),
          to: endOf(hour),
          mmPerHour: mmPerHour(hour),
        }));

  const spell = firstWetSpell(timeline);
  const until = dryUntil(timeline) ?? now;
  let outlook: StripOutlook = { kind: 'dry', until: until > now + STRIP_MS - QUARTER_MS ? null : until };
  if (spell) outlook = { kind: 'wet', ...spell };
  else if (until === now) outlook = { kind: 'unknown' };
  return { step, outlook, bars: bars.map((bar) => ({ ...bar, snow: isSnowAt(bar.from) })) };
}
