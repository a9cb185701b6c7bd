import type { AqiScale } from '../device';
import { clamp, type Figure, round } from '../math';
import type { AirHour } from '../schema';

/** From 0, the cleanest, to 5. Each scale has its own name for each. */
export const AQI_BANDS = [0, 1, 2, 3, 4, 5] as const;
export type AqiBand = (typeof AQI_BANDS)[number];

/** The top of each band: the European Environment Agency's and the US EPA's. The last only ends the dial. */
export const AQI_BAND_TOPS = {
  eu: [20, 40, 60, 80, 100, 120],
  us: [50, 100, 150, 200, 300, 500],
} as const satisfies Record<AqiScale, readonly number[]>;

/** The band of the index as it is shown, so rounded. An edge belongs to the lower band. */
export const aqiBand = (index: number, scale: AqiScale): AqiBand =>
  AQI_BAND_TOPS[scale].slice(0, -1).filter((top) => round(index) > top).length as AqiBand;

/** Where an index stands on a dial whose bands are equally wide, from 0 to 1. */
export function aqiPosition(index: number, scale: AqiScale): number {
  const band = aqiBand(index, scale);
  const bottom = AQI_BAND_TOPS[scale][band - 1] ?? 0;
  return (band + clamp((index - bottom) / (AQI_BAND_TOPS[scale][band] - bottom), 0, 1)) / AQI_BANDS.length;
}

/** The provider's index. The US one is a trailing average; see `hourlyIndex`. */
export const reportedIndex = (hour: AirHour, scale: AqiScale): Figure =>
  scale === 'eu' ? hour.aqiEu : hour.aqiUs;
