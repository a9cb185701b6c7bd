import type { Air, AirHour } from '../schema';
import { toInstant } from '../time';
import { type Changes, runOf, TEST_NOW } from './weather';

/** Good air on both scales, in Europe, with no pollen. */
export const cleanAirHour = (changes: Partial<AirHour> = {}): AirHour => ({
  time: toInstant(TEST_NOW),
  aqiEu: 14,
  aqiUs: 17,
  pm25: 3,
  pm10: 7,
  o3: 35,
  no2: 5,
  so2: 1,
  co: 150,
  birch: 0,
  alder: 0,
  grass: 0,
  ragweed: 0,
  mugwort: 0,
  olive: 0,
  ...changes,
});

interface AirOptions extends Partial<Omit<Air, 'hours'>> {
  now?: number;
  hours?: Changes<AirHour>;
}

/** Four days of clean air from the hour that holds `now`. */
export const cleanAir = ({ now = TEST_NOW, hours, ...overrides }: AirOptions = {}): Air => ({
  fetchedAt: toInstant(now),
  source: 'open-meteo',
  hours: runOf((ms) => cleanAirHour({ time: toInstant(ms) }), now, 96, hours),
  ...overrides,
});
