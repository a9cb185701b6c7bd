import { mmPerHour } from '../advice';
import { currentFromHours, endOf } from '../forecast';
import type { Hour } from '../schema';
import { HOUR_MS, toInstant, toMs } from '../time';

/** One hour of the forecast. */
export interface Slot {
  from: number;
  to: number;
  hour: Hour;
  /** Cut from a longer step, so its figures are estimates and its rain may fall at any time in that step. */
  isRough: boolean;
}

function cutStep(step: Hour, next: Hour | undefined, count: number): Slot[] {
  return Array.from({ length: count }, (_, index) => {
    const from = toMs(step.time) + index * HOUR_MS;
    const between = currentFromHours(next ? [step, next] : [step], from);
    const hour = { ...step, ...between, time: toInstant(from), precipMm: mmPerHour(step), spanHours: 1 };
    return { from, to: from + HOUR_MS, hour, isRough: true };
  });
}

/** The series hour by hour, whatever the length of its steps. */
export const toSlots = (hours: readonly Hour[]): Slot[] =>
  hours.flatMap((hour, index) =>
    hour.spanHours === undefined || hour.spanHours === 1
      ? { from: toMs(hour.time), to: endOf(hour), hour, isRough: false }
      : cutStep(hour, hours[index + 1], hour.spanHours),
  );
