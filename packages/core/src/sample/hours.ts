import { type ConditionCode, conditionForCloud, SNOW_BELOW_C, SNOW_CM_PER_MM } from '../conditions';
import { clamp, round, toRadians, wrapDegrees } from '../math';
import type { Hour } from '../schema';
import { sunAltitudeDeg } from '../sky';
import { HOUR_MS, toInstant } from '../time';
import { type Atmosphere, atmosphereAt, type Site } from './atmosphere';
import { normalTempC } from './climate';

const SLEET_BELOW_C = 2;
const LIGHT_BELOW_MM = 1;
const HEAVY_FROM_MM = 4;
/** Fresh snow has settled into the season's base after this long. */
const SNOW_MEMORY_HOURS = 96;
const MELT_CM_PER_DEGREE_HOUR = 0.1;
const BASE_CM_PER_DEGREE_OF_FROST = 12;
const DEEPEST_BASE_CM = 90;

function conditionOf({ precipMm, tempC, cloudPct, showers, thunder, fog }: Atmosphere): ConditionCode {
  if (precipMm === 0) return fog ? 'fog' : conditionForCloud(cloudPct);
  const intensity = precipMm < LIGHT_BELOW_MM ? 'light' : precipMm < HEAVY_FROM_MM ? '' : 'heavy';
  const falls = tempC < SNOW_BELOW_C ? 'snow' : tempC < SLEET_BELOW_C ? 'sleet' : 'rain';
  return `${intensity}${falls}${showers ? 'showers' : ''}${thunder ? 'andthunder' : ''}`;
}

/** The Magnus formula, without its constant factor. */
const vapourPressure = (tempC: number): number => Math.exp((17.625 * tempC) / (243.04 + tempC));

function uvIndexOf(site: Site, ms: number, cloudPct: number): number {
  const sunHeight = Math.max(0, Math.sin(toRadians(sunAltitudeDeg(site, ms))));
  return 11.5 * sunHeight ** 2.4 * (1 - 0.75 * (cloudPct / 100) ** 3.4);
}

/** What is left of the snow that fell in the hours before, oldest first. */
function freshSnowCm(before: readonly Atmosphere[]): number {
  return before.reduce((depth, { tempC, precipMm }, index) => {
    if (tempC >= SNOW_BELOW_C) return Math.max(0, depth - MELT_CM_PER_DEGREE_HOUR * tempC);
    return depth + (precipMm * SNOW_CM_PER_MM * (index + 1)) / before.length;
  }, 0);
}

export function sampleHours(site: Site, from: number, count: number): Hour[] {
  const states = Array.from({ length: SNOW_MEMORY_HOURS + count }, (_, index) => {
    const state = atmosphereAt(site, from + (index - SNOW_MEMORY_HOURS) * HOUR_MS);
    return { ...state, tempC: round(state.tempC, 1), cloudPct: round(state.cloudPct) };
  });
  return states.slice(SNOW_MEMORY_HOURS).map((state, index) => {
    const ms = from + index * HOUR_MS;
    const { tempC, precipMm, cloudPct, windMs, threat } = state;
    const dewPointC = tempC - state.dryC;
    const frostC = -normalTempC(site, site.elevationM ?? 0, ms);
    const baseCm = clamp(frostC * BASE_CM_PER_DEGREE_OF_FROST, 0, DEEPEST_BASE_CM);
    return {
      time: toInstant(ms),
      tempC,
      precipMm,
      precipProbPct: 5 * round(precipMm > 0 ? 11 + 9 * threat ** 2 : 8 * Math.min(1, 1.6 * threat) ** 2),
      windMs: round(windMs, 1),
      gustMs: round(windMs * 1.45 + (state.thunder ? 4 : 0.6), 1),
      cloudPct,
      uvIndex: round(uvIndexOf(site, ms, cloudPct), 1),
      conditionCode: conditionOf(state),
      snow: precipMm > 0 && tempC < SNOW_BELOW_C,
      humidityPct: round((100 * vapourPressure(dewPointC)) / vapourPressure(tempC)),
      dewPointC: round(dewPointC, 1),
      pressureHpa: round(state.pressureHpa, 1),
      windDirDeg: wrapDegrees(round(state.windDirDeg)),
      snowDepthCm: round(baseCm + freshSnowCm(states.slice(index, index + SNOW_MEMORY_HOURS))),
    };
  });
}
