import { pollenLevel } from '../air';
import { traitsOf } from '../conditions';
import type { AlertChoices } from '../device';
import { endOf } from '../forecast';
import type { AirHour, Hour, PollenType } from '../schema';
import { toMs } from '../time';
import { airReadings, type Reading, weatherReadings } from './readings';
import { type AlertKind, type Gauge, LIMITS, type Severity, severityOf, type Thresholds } from './table';

export interface Hazard {
  kind: AlertKind;
  severity: Severity;
  from: number;
  to: number;
  /** The figure that makes it one, in metric. Null for thunder, and for ice of an unknown amount. */
  peak: { gauge: Gauge | PollenType; value: number } | null;
}

export interface HazardSeries {
  /** In order. Include the past hours, so that a sum counts what has already fallen. */
  hours?: readonly Hour[];
  airHours?: readonly AirHour[];
}

export const STANDARD_CHOICES: AlertChoices = { off: [], thresholds: {}, frost: false, pollen: [] };

const crossings = (readings: Reading[], thresholds: Thresholds): Hazard[] =>
  readings.flatMap(({ gauge, value, from, to }) => {
    const severity = value !== null && severityOf(gauge, value, thresholds);
    if (!severity) return [];
    const peak = gauge === 'ice6h' && value === 0 ? null : { gauge, value };
    return { kind: LIMITS[gauge].kind, severity, from, to, peak };
  });

/** A storm is severe when its hour also has a wind or rain hazard by the standard thresholds. */
function thunderHours(hours: readonly Hour[]): Hazard[] {
  const stormy = hours.filter((hour) => traitsOf(hour.conditionCode).thunder);
  if (stormy.length === 0) return [];
  const violent = crossings(weatherReadings(hours, {}), {}).filter(
    ({ kind }) => kind === 'wind' || kind === 'heavyRain',
  );
  return stormy.map((hour) => {
    const from = toMs(hour.time);
    const severity = violent.some((other) => other.from === from) ? 'severe' : 'moderate';
    return { kind: 'thunder', severity, from, to: endOf(hour), peak: null };
  });
}

const pollenHours = (airHours: readonly AirHour[], types: readonly PollenType[]): Hazard[] =>
  airHours.flatMap((hour) =>
    types.flatMap((gauge): Hazard[] => {
      const value = hour[gauge];
      if (value === null || pollenLevel(gauge, value) !== 'high') return [];
      const peak = { gauge, value };
      return [{ kind: 'pollen', severity: 'moderate', from: toMs(hour.time), to: endOf(hour), peak }];
    }),
  );

/** Every entry of the series that crosses a limit, once for each gauge, in order of time. */
export function findHazardHours(
  { hours = [], airHours = [] }: HazardSeries,
  { off, thresholds, frost, pollen }: AlertChoices = STANDARD_CHOICES,
): Hazard[] {
  const unwanted: AlertKind[] = frost ? off : [...off, 'frost'];
  const readings = [...weatherReadings(hours, thresholds), ...airReadings(airHours)];
  return [...crossings(readings, thresholds), ...thunderHours(hours), ...pollenHours(airHours, pollen)]
    .filter(({ kind }) => !unwanted.includes(kind))
    .sort((a, b) => a.from - b.from);
}
