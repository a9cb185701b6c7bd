import { type Station as Listed, stations as listed } from '@neaps/tide-database';
import { distanceKm } from '@weather/core/geo';
import { round, sumOf } from '@weather/core/math';
import { shoreNear } from '../src/geography';
import type { Station } from '../src/tide/stations';
import { writeAtlas } from './output';

const MAIN_CONSTITUENTS = ['M2', 'S2', 'K1', 'O1'];

/** A gauge with less tide than this is on a lake, behind a lock or by a sea with no tide, such as the Baltic. */
const TIDELESS_M = 0.05;
const BY_THE_SEA_KM = 1;
/** A neighbour with this much tide shows that the sea there has one. */
const TIDAL_NEIGHBOUR = { km: 25, tideM: 0.2 };

/**
 * Gauge networks, by the end of their ids, where stations are out of step with their neighbours by one to six
 * hours, which can swap high water for low, or are listed in the wrong place.
 */
const UNTRUSTED = /^ticon\/.*-(sfwmd|nwfwmd|cm|ncdem|crms|unam|da_sat)$/;

/** The Channel Coastal Observatory's names are shuffled in the database. Its ids and positions are right. */
const nameOf = ({ id, name }: Listed): string =>
  /^ticon\/(\w+)-.*-cco$/
    .exec(id)?.[1]
    ?.replaceAll('_', ' ')
    .replace(/\b\w/g, (initial) => initial.toUpperCase()) ?? name;

/** The database also lists current meters, and stations with no constituents or datum. Those give nothing. */
function toStation(station: Listed): Station[] {
  const { chart_datum: datum = '', datums, offsets } = station;
  const [meanLevel, zero] = [datums.MSL, datums[datum]];
  const constituents = station.harmonic_constituents.filter(({ amplitude }) => amplitude > 0);
  const mainM = sumOf(
    constituents.filter(({ name }) => MAIN_CONSTITUENTS.includes(name)).map(({ amplitude }) => amplitude),
  );
  if (station.kind !== 'tide' || !mainM || meanLevel === undefined || zero === undefined) return [];
  return [
    {
      name: nameOf(station),
      latitude: station.latitude,
      longitude: station.longitude,
      datum,
      attribution: station.attribution,
      commercial: station.license.commercial_use,
      official: !station.id.startsWith('ticon/'),
      tideM: round(mainM * (offsets?.height.type === 'ratio' ? offsets.height.high : 1), 3),
      meanLevelM: round(meanLevel - zero, 3),
      constituents: constituents.map(({ name, amplitude, phase }) => [
        name,
        round(amplitude, 4),
        round(phase, 2),
      ]),
      offsets: offsets && { height: offsets.height, time: offsets.time },
    },
  ];
}

export function pack(): void {
  const stations = listed.filter(({ id }) => !UNTRUSTED.test(id)).flatMap(toStation);
  const isCutOff = (gauge: Station): boolean =>
    gauge.tideM < TIDELESS_M &&
    (!shoreNear(gauge, BY_THE_SEA_KM) ||
      stations.some(
        (other) => other.tideM >= TIDAL_NEIGHBOUR.tideM && distanceKm(gauge, other) < TIDAL_NEIGHBOUR.km,
      ));
  writeAtlas(
    'stations',
    stations.filter((station) => !isCutOff(station)),
  );
}
