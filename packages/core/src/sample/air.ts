import { indexFromPollutants } from '../air';
import type { Point } from '../geo';
import { round, toRadians } from '../math';
import { type Air, type AirHour, POLLEN_TYPES, type PollenType } from '../schema';
import { sunAltitudeDeg } from '../sky';
import { floorTo, HOUR_MS, toInstant } from '../time';
import { type Atmosphere, atmosphereAt, type Site, siteAt } from './atmosphere';
import { bell, dayOfYear, solarHour } from './climate';

const AIR_HOURS = 96;

/** The day of the year on which each peaks at 50° N, the days it takes to fade, and its peak in grains/m³. */
const POLLEN_SEASONS: Record<PollenType, { peakDay: number; widthDays: number; grains: number }> = {
  alder: { peakDay: 60, widthDays: 22, grains: 70 },
  birch: { peakDay: 108, widthDays: 15, grains: 220 },
  olive: { peakDay: 155, widthDays: 20, grains: 120 },
  grass: { peakDay: 165, widthDays: 30, grains: 75 },
  mugwort: { peakDay: 218, widthDays: 18, grains: 25 },
  ragweed: { peakDay: 245, widthDays: 16, grains: 35 },
};
const SPRING_DAYS_PER_DEGREE = 2;
const OLIVES_GROW_BELOW_DEG = 45;

const isInEurope = ({ latitude, longitude }: Point): boolean =>
  latitude >= 34 && latitude <= 72 && longitude >= -25 && longitude <= 45;

function pollenOf(site: Site, ms: number, { precipMm }: Atmosphere, type: PollenType): number | null {
  if (!isInEurope(site)) return null;
  if (type === 'olive' && site.latitude >= OLIVES_GROW_BELOW_DEG) return 0;
  const { peakDay, widthDays, grains } = POLLEN_SEASONS[type];
  const season = bell(dayOfYear(ms), peakDay + SPRING_DAYS_PER_DEGREE * (site.latitude - 50), widthDays);
  return round((grains * season * (0.25 + bell(solarHour(site, ms), 14, 5))) / (1 + 4 * precipMm));
}

/** Traffic fouls the air at rush hour, sunshine makes ozone, and wind and rain clear both. */
function airHourAt(site: Site, ms: number): AirHour {
  const atmosphere = atmosphereAt(site, ms);
  const hour = solarHour(site, ms);
  const smogBelt = 1 + 5 * bell(site.latitude, 27, 13) * bell(site.longitude, 90, 30);
  const stagnation =
    (1 + 0.55 * site.noise('smog', ms)) / (0.6 + atmosphere.windMs / 7 + atmosphere.precipMm / 3);
  const traffic = 0.6 + bell(hour, 8, 2) + 0.8 * bell(hour, 18, 2.5);
  const sunshine = Math.max(0, Math.sin(toRadians(sunAltitudeDeg(site, ms - 2 * HOUR_MS))));
  const pm25 = 7 * smogBelt * stagnation * (0.7 + 0.4 * traffic);
  const pollutants = {
    pm25: round(pm25, 1),
    pm10: round(pm25 * 1.7 + 2, 1),
    o3: round(48 + 60 * sunshine * (1 - atmosphere.cloudPct / 160) - 12 * traffic * stagnation),
    no2: round(12 * Math.sqrt(smogBelt) * stagnation * traffic, 1),
    so2: round(2 * smogBelt * stagnation, 1),
    co: round(110 + 9 * pm25),
  };
  const pollen = POLLEN_TYPES.map((type) => [type, pollenOf(site, ms, atmosphere, type)]);
  return {
    time: toInstant(ms),
    aqiEu: indexFromPollutants(pollutants, 'eu'),
    aqiUs: indexFromPollutants(pollutants, 'us'),
    ...pollutants,
    ...(Object.fromEntries(pollen) as Pick<AirHour, PollenType>),
  };
}

/** Air that goes with the sample weather. As with the real provider, only Europe has pollen. */
export function sampleAir(point: Point, now: number): Air {
  const site = siteAt(point);
  const from = floorTo(now, HOUR_MS);
  return {
    fetchedAt: toInstant(now),
    source: 'sample',
    hours: Array.from({ length: AIR_HOURS }, (_, index) => airHourAt(site, from + index * HOUR_MS)),
  };
}
