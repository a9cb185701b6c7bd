import { type Figure, maxOf, minOf, round, sumOf } from '../math';
import type { Day, Hour, Zone } from '../schema';
import { addDays, atLocalTime, dayBounds, HOUR_MS, localDate, toMs } from '../time';
import { prevailingCondition } from './dayCondition';
import { endOf } from './hours';

export const FORECAST_DAYS = 7;
export const WAKING_HOURS = { from: 7, to: 22 };

interface Period {
  hour: Hour;
  from: number;
  to: number;
}

const toPeriods = (hours: readonly Hour[]): Period[] =>
  hours.map((hour) => ({ hour, from: toMs(hour.time), to: endOf(hour) }));

/** An hour belongs to the time in which it starts; a longer step is shared by how much of it lies there. */
function shareWithin(period: Period, from: number, to: number): number {
  if (period.hour.spanHours === undefined) return period.from >= from && period.from < to ? 1 : 0;
  return Math.max(0, Math.min(period.to, to) - Math.max(period.from, from)) / (period.to - period.from);
}

const within = (periods: Period[], from: number, to: number): Period[] =>
  periods.filter((period) => shareWithin(period, from, to) > 0);

/** A local day's entries: 23 to 25 hours, or fewer and longer steps, which may reach over midnight. */
export function hoursOfDay(hours: readonly Hour[], zone: Zone, date: string): Hour[] {
  const { from, to } = dayBounds(zone, date);
  return within(toPeriods(hours), from, to).map(({ hour }) => hour);
}

function summarise(all: Period[], zone: Zone, date: string): Day | null {
  const { from, to } = dayBounds(zone, date);
  const periods = within(all, from, to);
  const [first] = periods;
  if (!first) return null;

  const each = (read: (hour: Hour) => Figure): Figure[] => periods.map(({ hour }) => read(hour));
  const starting = periods.filter((period) => period.from >= from).map(({ hour }) => hour);
  const temperatures = [
    ...starting.map((hour) => hour.tempC),
    ...periods
      .filter((period) => shareWithin(period, from, to) >= 0.5)
      .flatMap(({ hour }) => [hour.minC, hour.maxC]),
  ];
  const precipMm = sumOf(
    periods.map((period) => period.hour.precipMm && period.hour.precipMm * shareWithin(period, from, to)),
  );
  const waking = within(
    periods,
    atLocalTime(zone, date, WAKING_HOURS.from * 60),
    atLocalTime(zone, date, WAKING_HOURS.to * 60),
  );
  // UV that runs out before noon, as MET's does on its third day, would pass for a low peak.
  const noon = within(periods, atLocalTime(zone, date, 11 * 60), atLocalTime(zone, date, 14 * 60));
  const seesUvPeak = noon.every(({ hour }) => hour.uvIndex !== null);

  return {
    date,
    minC: minOf(temperatures),
    maxC: maxOf(temperatures),
    precipMm: precipMm && round(precipMm, 1),
    precipProbMaxPct: maxOf(each((hour) => hour.precipProbPct)),
    windMaxMs: maxOf(starting.map((hour) => hour.windMs)),
    uvMax: seesUvPeak ? maxOf(each((hour) => hour.uvIndex)) : null,
    conditionCode: prevailingCondition((waking.length > 0 ? waking : periods).map(({ hour }) => hour)),
    partial: first.from - from >= HOUR_MS,
  };
}

/** The place's own days from today on, as far as the hours reach. Pass the past hours too, for today's sake. */
export function daysFromHours(hours: readonly Hour[], zone: Zone, now: number): Day[] {
  const periods = toPeriods(hours);
  const today = localDate(zone, now);
  return Array.from({ length: FORECAST_DAYS }, (_, index) =>
    summarise(periods, zone, addDays(today, index)),
  ).filter((day) => day !== null);
}
