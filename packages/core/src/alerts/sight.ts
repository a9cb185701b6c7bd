import { endOf, feelsLikeC, hoursBetween } from '../forecast';
import type { Gauge } from '../hazards';
import type { AirHour, Forecast, Hour } from '../schema';
import { toMs } from '../time';
import type { ForecastAlert } from './alert';

/** Whether a source could have shown this alert all through a period. One that could not never withdraws it. */
export type Sight = (alert: ForecastAlert, from: number, to: number) => boolean;

function seesAll<Entry extends Hour | AirHour>(
  entries: readonly Entry[],
  from: number,
  to: number,
  sees: (entry: Entry) => boolean,
): boolean {
  const seenMs = hoursBetween(entries, from, to)
    .filter(sees)
    .reduce((sum, entry) => sum + Math.min(to, endOf(entry)) - Math.max(from, toMs(entry.time)), 0);
  return seenMs >= to - from;
}

function hourShows(hour: Hour, gauge: Gauge | undefined): boolean {
  switch (gauge) {
    case 'rain1h':
      return hour.precipMm !== null && (hour.spanHours ?? 1) === 1;
    case 'rain6h':
    case 'snow6h':
      return hour.precipMm !== null;
    case 'gust':
      return hour.gustMs !== null;
    case 'sustainedWind':
      return (hour.gustMs ?? hour.windMs) !== null;
    case 'high':
    case 'low':
    case 'frost':
      return hour.tempC !== null;
    case 'feelsHigh':
    case 'feelsLow':
      return feelsLikeC(hour) !== null;
    case 'uv':
      return hour.uvIndex !== null;
    default:
      return hour.conditionCode !== null;
  }
}

/** MET has no word for freezing rain. Its missing gusts show in the hours themselves. */
export const forecastSight =
  (source: Forecast['source'], hours: readonly Hour[]): Sight =>
  ({ kind, peak }, from, to) =>
    !(kind === 'ice' && source === 'met') &&
    seesAll(hours, from, to, (hour) => hourShows(hour, peak?.gauge as Gauge | undefined));

export const airSight =
  (hours: readonly AirHour[]): Sight =>
  ({ peak }, from, to) =>
    seesAll(hours, from, to, (hour) => hour[peak?.gauge as keyof AirHour] !== null);
