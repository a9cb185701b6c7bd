import type { Point } from '../geo';
import { clamp, round, wrapDegrees } from '../math';
import { HOUR_MS } from '../time';
import { bell, normalTempC, solarHour, storminess } from './climate';
import { type Noise, noiseAt } from './noise';
import { nearestSampleTown, STORMY_TOWN } from './towns';

/** A point with all that its weather depends on. */
export interface Site extends Point {
  elevationM: number | null;
  isStormy: boolean;
  noise: Noise;
}

export function siteAt(point: Point): Site {
  const town = nearestSampleTown(point);
  return {
    latitude: point.latitude,
    longitude: point.longitude,
    elevationM: town?.elevationM ?? null,
    isStormy: town === STORMY_TOWN,
    noise: noiseAt(town ?? point),
  };
}

/** The state of the air, from which every figure of an hour follows. */
export interface Atmosphere {
  tempC: number;
  /** How far the dew point lies below the temperature. */
  dryC: number;
  pressureHpa: number;
  cloudPct: number;
  windMs: number;
  windDirDeg: number;
  precipMm: number;
  /** How near it is to raining, up to 1. */
  threat: number;
  showers: boolean;
  thunder: boolean;
  fog: boolean;
}

const FRONTAL_RAIN_FROM = 0.3;
const SHOWERS_FROM = 0.25;
const THUNDER_FROM_MM = 3;
const SQUALL_EVERY_HOURS = 12;

/** Lows bring cloud, wind and steady rain; warm afternoons bring showers; calm, damp dawns bring fog. */
function ordinary(site: Site, ms: number): Atmosphere {
  const { noise } = site;
  const hour = solarHour(site, ms);
  const storms = storminess(site);
  const low = noise('system', ms);
  const wetness = 0.65 * low + 0.4 * noise('front', ms) - 0.25 * (1 - storms);
  const dayMeanC = normalTempC(site, site.elevationM ?? 0, ms) + 5 * storms * noise('airMass', ms);
  const convection = clamp((dayMeanC - 12) / 10, 0, 1) * bell(hour, 16, 3) * noise('instability', ms);

  const burst = noise('burst', ms);
  const frontMm = Math.max(0, wetness - FRONTAL_RAIN_FROM) * (4 + 2.5 * burst) * (dayMeanC < 0 ? 0.6 : 1);
  const showerMm = Math.max(0, convection - SHOWERS_FROM) * Math.max(0, burst + 0.4) * 11;
  const precipMm = round(frontMm + showerMm, 1);
  const threat = clamp(Math.max(0.5 + 1.8 * (wetness - FRONTAL_RAIN_FROM), 1.6 * convection), 0, 1);

  // The sun warms by day as far as the cloud lets it, and hardly at all near the poles.
  const daytime = Math.cos(((hour - 14.5) / 12) * Math.PI);
  const swingC = (3.5 - 2.5 * wetness) * clamp((85 - Math.abs(site.latitude)) / 35, 0.1, 1);
  const windMs = Math.max(
    0.3,
    3 + 0.7 * daytime + 1.4 * noise('breeze', ms) + storms * (3 * low + 4 * Math.max(0, low) ** 2),
  );
  const spreadC = 5 - 2 * wetness - 3 * noise('damp', ms) + swingC * daytime;
  const fog = precipMm === 0 && spreadC < 0.3 && windMs < 2.5;
  const cloudPct = clamp(48 + 95 * wetness + 22 * noise('cloud', ms) + 50 * Math.max(0, convection), 0, 100);
  const showers = showerMm > frontMm;

  return {
    tempC: dayMeanC + swingC * daytime - Math.min(2, showerMm / 2),
    dryC: fog ? 0 : clamp(spreadC, 0.6, precipMm > 0 ? 2 : 20),
    pressureHpa: 1014 - 20 * storms * low,
    cloudPct: fog ? 100 : Math.max(cloudPct, precipMm === 0 ? 0 : showers ? 65 : 90),
    windMs,
    // Trade winds in the tropics, westerlies beyond them.
    windDirDeg: wrapDegrees((Math.abs(site.latitude) < 28 ? 85 : 255) + 150 * noise('veer', ms) - 35 * low),
    precipMm,
    threat,
    showers,
    thunder: showers && showerMm >= THUNDER_FROM_MM,
    fog,
  };
}

/** A gale that never ends, with a thundery squall twice a day. */
function storm(site: Site, ms: number): Atmosphere {
  const squall = Math.cos((ms / HOUR_MS / SQUALL_EVERY_HOURS) * Math.PI) ** 2;
  const precipMm = round(1.4 + 0.6 * site.noise('burst', ms) + 3 * squall + 7.5 * squall ** 16, 1);
  return {
    tempC: normalTempC(site, 0, ms) + 2 + site.noise('airMass', ms) - squall,
    dryC: 1,
    pressureHpa: 978 - 8 * site.noise('system', ms),
    cloudPct: 100,
    windMs: 15.5 + 3 * squall + site.noise('breeze', ms),
    windDirDeg: 225 + 30 * site.noise('veer', ms),
    precipMm,
    threat: 1,
    showers: false,
    thunder: squall > 0.4,
    fog: false,
  };
}

export const atmosphereAt = (site: Site, ms: number): Atmosphere =>
  site.isStormy ? storm(site, ms) : ordinary(site, ms);
