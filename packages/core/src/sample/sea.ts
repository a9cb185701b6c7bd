import type { Point } from '../geo';
import { round, toRadians, wrapDegrees } from '../math';
import type { Tide, TidePoint, WaveHour } from '../schema';
import { turningPoints } from '../tide';
import { DAY_MS, floorTo, HOUR_MS, toInstant } from '../time';
import { atmosphereAt, type Site, siteAt } from './atmosphere';
import { normalTempC, storminess } from './climate';
import type { Shore } from './towns';

const HOURS_BACK = 12;
const HOURS_AHEAD = 8 * 24;
const POINTS_PER_HOUR = 2;
const SEA_LAG_MS = 35 * DAY_MS;
const COLDEST_SEA_C = 2;

/** M2, S2 and K1: between them they give springs, neaps and two unequal tides a day. */
const CONSTITUENTS = [
  { periodHours: 12.4206, amplitudeM: 0.8 },
  { periodHours: 12, amplitudeM: 0.24 },
  { periodHours: 23.9345, amplitudeM: 0.1 },
];

function seaLevelAt({ longitude }: Point, ms: number): TidePoint {
  const heightM = CONSTITUENTS.reduce(
    (sum, { periodHours, amplitudeM }) =>
      sum + amplitudeM * Math.cos((2 * Math.PI * ms) / HOUR_MS / periodHours + toRadians(2 * longitude)),
    0,
  );
  return { time: toInstant(ms), heightM: round(heightM, 2) };
}

/** A swell from far away, with the local wind's chop on top. */
function wavesAt(site: Site, shore: Shore, ms: number): WaveHour {
  const swell = site.noise('swell', ms);
  const swellM = (0.8 + 0.7 * storminess(site)) * (1 + 0.7 * swell);
  const chopM = 0.014 * atmosphereAt(site, ms).windMs ** 2;
  return {
    time: toInstant(ms),
    heightM: round(Math.hypot(swellM, chopM) * (shore.sheltered ? 0.25 : 1), 1),
    periodS: round(shore.sheltered ? 4 + swell : 10 + 3.5 * swell, 1),
    dirDeg: wrapDegrees(round((shore.seawardBearingDeg ?? 270) + 30 * site.noise('veer', ms))),
    seaTempC: round(Math.max(COLDEST_SEA_C, 0.8 * normalTempC(site, 0, ms - SEA_LAG_MS) + 4.5), 1),
  };
}

/** Tides and waves for a point that the caller knows to be by the sea. */
export function sampleTide(
  point: Point,
  now: number,
  shore: Shore = { seawardBearingDeg: null, sheltered: false },
): Tide {
  const site = siteAt(point);
  const hour = floorTo(now, HOUR_MS);
  const points = Array.from({ length: (HOURS_BACK + HOURS_AHEAD) * POINTS_PER_HOUR }, (_, index) =>
    seaLevelAt(point, hour + (index / POINTS_PER_HOUR - HOURS_BACK) * HOUR_MS),
  );
  return {
    fetchedAt: toInstant(now),
    source: 'sample',
    station: null,
    points,
    extremes: turningPoints(points),
    seawardBearingDeg: shore.seawardBearingDeg,
    sheltered: shore.sheltered,
    waves: Array.from({ length: HOURS_AHEAD }, (_, index) => wavesAt(site, shore, hour + index * HOUR_MS)),
  };
}
