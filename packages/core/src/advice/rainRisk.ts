import { traitsOf } from '../conditions';
import type { Figure } from '../math';
import type { Day, Hour } from '../schema';

export type RainRisk = 'dry' | 'possible' | 'likely';

/** The least that a provider reports, in mm an hour. */
export const WET_MM_PER_HOUR = 0.1;
const LIKELY_ABOVE_PCT = 50;
const POSSIBLE_FROM_PCT = 30;
/** Where the chance is unknown, this much makes rain likely. */
const LIKELY_FROM_MM_PER_HOUR = 0.2;
/** This much soaks, so it counts as likely even where the chance is only moderate. */
const SOAKING_MM_PER_HOUR = 1;

/** The mean rate over an entry's period, which may be six hours long. */
export const mmPerHour = ({ precipMm, spanHours = 1 }: Pick<Hour, 'precipMm' | 'spanHours'>): Figure =>
  precipMm === null ? null : precipMm / spanHours;

/** Whether rain or snow falls in an entry. The amount stands in for an unknown chance; null if nothing tells. */
export function rainRisk(hour: Hour): RainRisk | null {
  const { precipProbPct: chance, conditionCode } = hour;
  const rate = mmPerHour(hour);
  if (chance === null && rate === null && conditionCode === null) return null;

  const isPictured = traitsOf(conditionCode).falls !== null;
  const reaches = (limit: number): boolean => rate !== null && rate >= limit;
  if (chance === null) {
    if (rate === null ? isPictured : reaches(LIKELY_FROM_MM_PER_HOUR)) return 'likely';
  } else {
    if (chance > LIKELY_ABOVE_PCT) return 'likely';
    if (chance >= POSSIBLE_FROM_PCT) return reaches(SOAKING_MM_PER_HOUR) ? 'likely' : 'possible';
  }
  return isPictured || reaches(WET_MM_PER_HOUR) ? 'possible' : 'dry';
}

export type RainFigure = { chancePct: number } | { amountMm: number };

/** What to show as an hour's or a day's rain: the chance, or the amount where that is unknown. */
export function rainFigure(period: Hour | Day): RainFigure | null {
  const chancePct = 'date' in period ? period.precipProbMaxPct : period.precipProbPct;
  if (chancePct !== null) return { chancePct };
  return period.precipMm === null ? null : { amountMm: period.precipMm };
}

/** Whether a figure is high enough to plan for. */
export const isWorthNoting = (figure: RainFigure | null): boolean =>
  figure !== null && ('chancePct' in figure ? figure.chancePct >= POSSIBLE_FROM_PCT : figure.amountMm > 0);
