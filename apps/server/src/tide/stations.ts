import type { ExtremeOffsets } from '@neaps/tide-predictor';
import { distanceKm, type Point } from '@weather/core/geo';
import { readAtlas } from '../geography';
import { lazy } from '../packed';

export interface Station extends Point {
  name: string;
  datum: string;
  attribution: string;
  /** Its licence allows commercial use. */
  commercial: boolean;
  /** Its figures are a hydrographic office's own, and not derived from the gauge's record by others. */
  official: boolean;
  /** The sum of the four main amplitudes: about half the spring range. */
  tideM: number;
  /** Mean sea level above the datum. */
  meanLevelM: number;
  constituents: [name: string, amplitudeM: number, phaseDeg: number][];
  /** A subordinate station has its reference station's constituents, and these differences from it. */
  offsets?: ExtremeOffsets;
}

const STATION_REACH_KM = 25;
/** An official station is preferred to one up to this much nearer. */
const OFFICIAL_PREFERENCE_KM = 5;
/** Away from the sea, a gauge this near and with this much tide shows a tidal river or lagoon. */
const TIDAL_WATER = { km: 5, tideM: 0.1 };

const stations = lazy(() => readAtlas<Station>('stations'));

function bestStation(point: Point, reachKm: number, usable: (station: Station) => boolean): Station | null {
  const remoteness = (station: Station): number =>
    distanceKm(point, station) - (station.official ? OFFICIAL_PREFERENCE_KM : 0);
  const near = stations().near(point, reachKm, Infinity).filter(usable);
  return near.sort((a, b) => remoteness(a) - remoteness(b))[0] ?? null;
}

/** The station that serves a point, which away from the sea must be on tidal water close by. */
export function stationFor(
  point: Point,
  { bySea, commercial }: { bySea: boolean; commercial: boolean },
): Station | null {
  const isLicensed = (station: Station): boolean => station.commercial || !commercial;
  return bySea
    ? bestStation(point, STATION_REACH_KM, isLicensed)
    : bestStation(
        point,
        TIDAL_WATER.km,
        (station) => isLicensed(station) && station.tideM >= TIDAL_WATER.tideM,
      );
}
