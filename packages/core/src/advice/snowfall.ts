import { precipKindOf, SNOW_CM_PER_MM } from '../conditions';
import { daysFromHours } from '../forecast';
import type { Hour, Zone } from '../schema';
import { atLocalTime } from '../time';

/** The depth that an entry's snow adds, or 0 if none falls. */
export const snowfallCm = (hour: Hour): number =>
  precipKindOf(hour) === 'snow' ? (hour.precipMm ?? 0) * SNOW_CM_PER_MM : 0;

/** A day's new snow. A step that reaches over midnight is shared as it is for the day's total. */
export function daySnowfallCm(hours: readonly Hour[], zone: Zone, date: string): number {
  const asSnow = hours.map((hour) => ({ ...hour, precipMm: snowfallCm(hour) }));
  return daysFromHours(asSnow, zone, atLocalTime(zone, date)).find((day) => day.date === date)?.precipMm ?? 0;
}
