import { feelsLikeC } from '../forecast';
import { known } from '../math';
import type { Hour } from '../schema';

/** How each hour feels, or its plain temperature where the rule lacks an input. */
export const feelsOver = (hours: readonly Hour[]): number[] =>
  known(hours.map((hour) => feelsLikeC(hour) ?? hour.tempC));
