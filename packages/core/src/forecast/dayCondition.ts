import { type ConditionCode, conditionForCloud, traitsOf } from '../conditions';
import { meanOf, sumOf } from '../math';
import type { Hour } from '../schema';

/** Less than this over a day's waking hours is a passing drop, not the day's weather. */
const WET_DAY_MM = 0.5;
const WET_DAY_HOURS = 3;
const FOGGY_SHARE = 0.4;

const CLOUD_PCT_OF: Partial<Record<ConditionCode, number>> = {
  clearsky: 5,
  fair: 35,
  partlycloudy: 65,
  cloudy: 95,
  fog: 100,
};

const lengthInHours = (hours: readonly Hour[]): number =>
  sumOf(hours.map((hour) => hour.spanHours ?? 1)) ?? 0;

/** The code under which the most falls. */
function wettestCode(hours: readonly Hour[]): ConditionCode | null {
  const totals = new Map<ConditionCode | null, number>();
  for (const { conditionCode, precipMm } of hours) {
    totals.set(conditionCode, (totals.get(conditionCode) ?? 0) + (precipMm ?? 0));
  }
  return [...totals].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

/** One condition for a run of hours: danger first, then real rain or snow, then fog, then the mean cloud. */
export function prevailingCondition(hours: readonly Hour[]): ConditionCode | null {
  const wet = hours.filter((hour) => traitsOf(hour.conditionCode).falls);
  const stormy = wet.filter((hour) => traitsOf(hour.conditionCode).thunder);
  if (stormy.length > 0) return wettestCode(stormy);
  if (wet.some((hour) => hour.conditionCode === 'freezingrain')) return 'freezingrain';

  const totalMm = sumOf(wet.map((hour) => hour.precipMm)) ?? 0;
  if (totalMm >= WET_DAY_MM || lengthInHours(wet) >= WET_DAY_HOURS) return wettestCode(wet);

  const foggy = hours.filter((hour) => hour.conditionCode === 'fog');
  if (foggy.length > 0 && lengthInHours(foggy) >= FOGGY_SHARE * lengthInHours(hours)) return 'fog';

  const cloudPct = meanOf(
    hours.map(({ conditionCode, cloudPct }) => (conditionCode && CLOUD_PCT_OF[conditionCode]) ?? cloudPct),
  );
  return cloudPct === null ? wettestCode(wet) : conditionForCloud(cloudPct);
}
