import type { AqiScale } from '../device';
import { type Figure, round } from '../math';
import type { AirHour } from '../schema';

/** From 0, the cleanest, to 5. Each scale has its own name for each. */
export type AqiBand = 0 | 1 | 2 | 3 | 4 | 5;

/** The top of each band: the European Environment Agency's and the US EPA's. The last only ends the dial. */
export const AQI_BAND_TOPS = {
  eu: [20, 40, 60, 80, 100, 120],
  us: [50, 100, 150, 200, 300, 500],
} as const satisfies Record<AqiScale, readonly number[]>;

/** The band of the index as it is shown, so rounded. An edge belongs to the lower band. */
export const aqiBand = (index: number, scale: AqiScale): AqiBand =>
  AQI_BAND_TOPS[scale].slice(0, -1).filter((top) => round(index) > top).length as AqiBand;

/** The provider's index. The US one is a trailing average; see `hourlyIndex`. */
export const reportedIndex = (hour: AirHour, scale: AqiScale): Figure =>
  scale === 'eu' ? hour.aqiEu : hour.aqiUs;
