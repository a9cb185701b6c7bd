import type { AqiScale } from '../device';
import { round } from '../math';
import type { Pollutant } from '../schema';

type Breakpoint = readonly [concentration: number, index: number];

export interface IndexCurve {
  /** From µg/m³ to the table's unit. */
  convert: (ugM3: number) => number;
  points: readonly Breakpoint[];
}

const european = (...tops: number[]): IndexCurve => ({
  convert: (ugM3) => ugM3,
  points: [0, ...tops].map((top, band) => [top, band * 20]),
});

const US_INDEX_TOPS = [50, 100, 150, 200, 300, 500];

/** The EPA cuts a reading to its table's last digit, and starts each band one such step above the one before. */
const american = (ugM3PerUnit: number, step: number, tops: number[]): IndexCurve => ({
  convert: (ugM3) => Math.floor(round(ugM3 / ugM3PerUnit / step, 6)) * step,
  points: US_INDEX_TOPS.flatMap((index, band): Breakpoint[] => [
    band === 0 ? [0, 0] : [(tops[band - 1] ?? 0) + step, (US_INDEX_TOPS[band - 1] ?? 0) + 1],
    [tops[band] ?? 0, index],
  ]),
});

/**
 * European: the EEA's hourly bands (ETC HE Report 2024/17), which leave out CO.
 * US: 40 CFR 58 Appendix G (2024), with gases in ppb (CO in ppm) at 25 °C.
 */
export const INDEX_CURVES: Record<AqiScale, Partial<Record<Pollutant, IndexCurve>>> = {
  eu: {
    pm25: european(5, 15, 50, 90, 140),
    pm10: european(15, 45, 120, 195, 270),
    o3: european(60, 100, 120, 160, 180),
    no2: european(10, 25, 60, 100, 150),
    so2: european(20, 40, 125, 190, 275),
  },
  us: {
    pm25: american(1, 0.1, [9, 35.4, 55.4, 125.4, 225.4, 325.4]),
    pm10: american(1, 1, [54, 154, 254, 354, 424, 604]),
    // The 8-hour table, which stops at 300, and then the top of the 1-hour one.
    o3: american(1.96, 1, [54, 70, 85, 105, 200, 604]),
    no2: american(1.88, 1, [53, 100, 360, 649, 1249, 2049]),
    so2: american(2.62, 1, [35, 75, 185, 304, 604, 1004]),
    co: american(1145, 0.1, [4.4, 9.4, 12.4, 15.4, 30.4, 50.4]),
  },
};
