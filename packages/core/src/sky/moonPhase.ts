import { getMoonIllumination } from 'suncalc';
import { toRadians } from '../math';
import type { Zone } from '../schema';
import { DAY_MS, dayBounds, HOUR_MS, localDate } from '../time';
import { crossings, knotsOver, type Span } from './crossings';

const SYNODIC_MONTH_DAYS = 29.530588;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const OBLIQUITY_RAD = toRadians(23.44);

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const PHASES_BETWEEN = ['waxingCrescent', 'waxingGibbous', 'waningGibbous', 'waningCrescent'] as const;
export type PrincipalPhase = (typeof PRINCIPAL_PHASES)[number];
export type MoonPhaseName = PrincipalPhase | (typeof PHASES_BETWEEN)[number];

/** By the Astronomical Almanac's low-precision formula. */
function sunLongitudeRad(ms: number): number {
  const days = (ms - J2000_MS) / DAY_MS;
  return toRadians(280.46 + 0.9856474 * days + 1.915 * Math.sin(toRadians(357.528 + 0.9856003 * days)));
}

/**
 * How far the moon is east of the sun along the ecliptic, as a share of a turn: 0 is new and 0.5 full.
 * suncalc's phase counts the moon's distance off the ecliptic too, so it jumps over new and full, hours from
 * the almanac's moment. The direction of the lit limb tells which part of it lies along the ecliptic.
 */
function elongation(ms: number): number {
  const { phase, angle } = getMoonIllumination(new Date(ms));
  const turn = 2 * Math.PI * phase;
  const alongEcliptic = (estimate: number): number => {
    const eclipticNorth = -Math.atan(Math.cos(sunLongitudeRad(ms) + estimate) * Math.tan(OBLIQUITY_RAD));
    const east = -Math.abs(Math.sin(turn)) * Math.sin(toRadians(angle) - eclipticNorth);
    return Math.atan2(east, Math.cos(turn));
  };
  // The ecliptic's tilt depends on where the moon is along it, so the first answer refines the second.
  return (alongEcliptic(alongEcliptic(turn)) / (2 * Math.PI) + 1) % 1;
}

function momentIn(span: Span, phase: PrincipalPhase): number | undefined {
  const past = (ms: number): number =>
    Math.sin(2 * Math.PI * (elongation(ms) - PRINCIPAL_PHASES.indexOf(phase) / 4));
  return crossings(past, knotsOver(span, 7 * DAY_MS)).find(({ rising }) => rising)?.time;
}

/** When the moon next reaches a phase. No month is as long as 31 days. */
export const nextMoonPhase = (phase: PrincipalPhase, now: number): number =>
  momentIn({ from: now, to: now + 31 * DAY_MS }, phase) ?? NaN;

export interface MoonPhase {
  name: MoonPhaseName;
  /** The true phase, as an age in the mean month. */
  ageDays: number;
  /** The lit share of the disc, from 0 to 1. */
  illumination: number;
  waxing: boolean;
}

/** A principal phase names the place's whole day, as in a calendar, and at least the six hours either side of it. */
export function moonPhase(zone: Zone, now: number): MoonPhase {
  const share = elongation(now);
  const today = dayBounds(zone, localDate(zone, now));
  const near = { from: Math.min(today.from, now - 6 * HOUR_MS), to: Math.max(today.to, now + 6 * HOUR_MS) };
  const principal = PRINCIPAL_PHASES.find((phase) => momentIn(near, phase) !== undefined);
  const ageDays = share * SYNODIC_MONTH_DAYS;
  return {
    name: principal ?? PHASES_BETWEEN[Math.floor(share * 4)] ?? 'new',
    ageDays,
    illumination: (1 - Math.cos((2 * Math.PI * ageDays) / 29.53)) / 2,
    waxing: share < 0.5,
  };
}

/** The waxing moon is lit on the right as seen from the north, and on the left from the south. */
export const moonLitSide = ({ waxing }: Pick<MoonPhase, 'waxing'>, latitude: number): 'left' | 'right' =>
  waxing === latitude >= 0 ? 'right' : 'left';
