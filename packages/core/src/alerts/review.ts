import type { Settings } from '../device';
import type { WeatherNow } from '../forecast';
import { findHazardHours, type HazardSeries, hazardsBetween } from '../hazards';
import type { Air, Warnings } from '../schema';
import { HOUR_MS, toMs } from '../time';
import { type Alert, type ForecastAlert, isOfficial, MEMORY_MS } from './alert';
import { followOutlook, LOOK_AHEAD_MS } from './forecastAlerts';
import { followWarnings } from './officialAlerts';
import { airSight, forecastSight, type Sight } from './sight';

/** Older data neither raises nor withdraws. Air's models run once or twice a day, and its cache is as slow. */
const TRUSTED_MS = { weather: 6 * HOUR_MS, air: 24 * HOUR_MS, warnings: 6 * HOUR_MS };

/** Whatever the device holds for a place. */
export interface Evidence {
  weather: Pick<WeatherNow, 'fetchedAt' | 'source' | 'pastHours' | 'hours'> | null;
  air: Air | null;
  warnings: Warnings | null;
}

export type AlertSettings = Pick<Settings, 'alertsMaster' | 'alertChoices' | 'aqiScale'>;

const isOfAir = ({ kind }: ForecastAlert): boolean => kind === 'airQuality' || kind === 'pollen';

/** Brings a place's alerts up to date. Doing it again with the same evidence changes nothing. */
export function reviewAlerts(
  known: readonly Alert[],
  { weather, air, warnings }: Evidence,
  { alertChoices, aqiScale }: AlertSettings,
  now: number,
): Alert[] {
  const remembered = known.filter(({ seenAt }) => now - seenAt < MEMORY_MS);
  const official = remembered.filter(isOfficial);
  const own = remembered.filter((alert): alert is ForecastAlert => !isOfficial(alert));
  const ofWeather = own.filter((alert) => !isOfAir(alert));
  const ofAir = own.filter(isOfAir);

  const follow = (alerts: ForecastAlert[], fetchedAt: string, series: HazardSeries, sees: Sight): Alert[] => {
    const hazardHours = findHazardHours(series, alertChoices);
    const hazards = hazardsBetween(
      hazardHours,
      now,
      now + LOOK_AHEAD_MS,
      aqiScale === 'us' ? 'aqiUs' : 'aqiEu',
    );
    return followOutlook(alerts, { fetchedAt: toMs(fetchedAt), hazards, sees }, now);
  };
  const ageOf = ({ fetchedAt }: { fetchedAt: string }): number => now - toMs(fetchedAt);
  const hours = weather ? [...weather.pastHours, ...weather.hours] : [];

  return [
    ...(warnings && ageOf(warnings) < TRUSTED_MS.warnings ? followWarnings(official, warnings) : official),
    ...(weather && ageOf(weather) < TRUSTED_MS.weather
      ? follow(ofWeather, weather.fetchedAt, { hours }, forecastSight(weather.source, hours))
      : ofWeather),
    ...(air && ageOf(air) < TRUSTED_MS.air
      ? follow(ofAir, air.fetchedAt, { airHours: air.hours }, airSight(air.hours))
      : ofAir),
  ];
}
