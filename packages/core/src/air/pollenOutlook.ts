import { hoursBetween } from '../forecast';
import { known } from '../math';
import { type Air, POLLEN_TYPES, type PollenType, type Zone } from '../schema';
import { addDays, dayBounds, localDate } from '../time';
import { POLLEN_LEVELS, type PollenLevel, pollenLevel } from './pollen';

const DAYS_AHEAD = 3;
/** Pollen peaks by day, so a last day that ends at dawn would pass for a clear one. */
const MIN_HOURS_OF_LATER_DAY = 18;

export interface PollenDay {
  date: string;
  /** The highest hour, in grains/m³. */
  peak: number;
  level: PollenLevel;
}

export interface PollenForecast {
  type: PollenType;
  /** One of the user's allergens. */
  mine: boolean;
  /** The rest of today, or null when this type has no figures. */
  today: PollenDay | null;
  ahead: PollenDay[];
}

/** Each type by local day, the user's allergens first. Null where there is no pollen data at all. */
export function pollenOutlook(
  air: Air,
  zone: Zone,
  now: number,
  allergens: readonly PollenType[],
): PollenForecast[] | null {
  const today = localDate(zone, now);
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, offset) => {
    const date = addDays(today, offset);
    const { from, to } = dayBounds(zone, date);
    return { date, hours: hoursBetween(air.hours, Math.max(from, now), to) };
  });
  const outlook = POLLEN_TYPES.map((type): PollenForecast => {
    const [first = null, ...later] = days.map(({ date, hours }) => {
      const grains = known(hours.map((hour) => hour[type]));
      if (grains.length < (date === today ? 1 : MIN_HOURS_OF_LATER_DAY)) return null;
      const peak = Math.max(...grains);
      return { date, peak, level: pollenLevel(type, peak) };
    });
    return { type, mine: allergens.includes(type), today: first, ahead: later.filter((day) => day !== null) };
  });
  if (outlook.every((type) => type.today === null && type.ahead.length === 0)) return null;
  return [...outlook.filter(({ mine }) => mine), ...outlook.filter(({ mine }) => !mine)];
}

export interface PollenVerdict {
  level: PollenLevel;
  /** The types at that level. */
  types: PollenType[];
  /** Only the user's allergens were looked at. */
  personal: boolean;
}

/** Today's highest level among the user's allergens, or among all types when none is chosen. */
export function pollenVerdict(outlook: readonly PollenForecast[]): PollenVerdict | null {
  const personal = outlook.some(({ mine }) => mine);
  const watched = outlook.filter(({ mine }) => mine === personal);
  const typesAt = (level: PollenLevel): PollenType[] =>
    watched.filter(({ today }) => today?.level === level).map(({ type }) => type);
  const level = POLLEN_LEVELS.filter((candidate) => typesAt(candidate).length > 0).at(-1);
  // "None of your allergens" would be a guess while one of them has no figures.
  if (!level || (personal && level === 'none' && watched.some(({ today }) => !today))) return null;
  return { level, types: typesAt(level), personal };
}
