import { round } from '../math';

export const TEMP_UNITS = ['C', 'F'] as const;
export const WIND_UNITS = ['ms', 'kmh', 'mph', 'kn'] as const;
export const PRESSURE_UNITS = ['hPa', 'inHg'] as const;
export const PRECIP_UNITS = ['mm', 'in'] as const;

export interface Units {
  tempUnit: (typeof TEMP_UNITS)[number];
  windUnit: (typeof WIND_UNITS)[number];
  pressureUnit: (typeof PRESSURE_UNITS)[number];
  precipUnit: (typeof PRECIP_UNITS)[number];
}

/** Held in °C, °C, m/s, hPa, mm, cm, m, m and km. */
export type Quantity =
  'temp' | 'tempChange' | 'wind' | 'pressure' | 'precip' | 'snow' | 'seaHeight' | 'elevation' | 'distance';

export type UnitName = Units[keyof Units] | 'cm' | 'm' | 'ft' | 'km' | 'mi';

interface Scale {
  unit: UnitName;
  factor: number;
  offset?: number;
  decimals: number;
}

const WIND_FACTORS = { ms: 1, kmh: 3.6, mph: 3600 / 1609.344, kn: 3600 / 1852 };
const FEET_PER_METRE = 1 / 0.3048;

const scale = (unit: UnitName, factor: number, decimals = 0): Scale => ({ unit, factor, decimals });

/** Lengths follow the precipitation unit. */
const length =
  (metric: Scale, imperial: Scale) =>
  ({ precipUnit }: Units): Scale =>
    precipUnit === 'mm' ? metric : imperial;

const SCALES: Record<Quantity, (units: Units) => Scale> = {
  temp: ({ tempUnit }) => (tempUnit === 'C' ? scale('C', 1) : { ...scale('F', 1.8), offset: 32 }),
  tempChange: ({ tempUnit }) => scale(tempUnit, tempUnit === 'C' ? 1 : 1.8),
  wind: ({ windUnit }) => scale(windUnit, WIND_FACTORS[windUnit]),
  pressure: ({ pressureUnit }) => (pressureUnit === 'hPa' ? scale('hPa', 1) : scale('inHg', 1 / 33.86389, 2)),
  precip: length(scale('mm', 1, 1), scale('in', 1 / 25.4, 2)),
  snow: length(scale('cm', 1, 1), scale('in', 1 / 2.54, 1)),
  seaHeight: length(scale('m', 1, 1), scale('ft', FEET_PER_METRE, 1)),
  elevation: length(scale('m', 1), scale('ft', FEET_PER_METRE)),
  distance: length(scale('km', 1, 1), scale('mi', 1 / 1.609344, 1)),
};

/** A metric figure in the user's unit, unrounded. */
export function fromMetric(quantity: Quantity, metric: number, units: Units): number {
  const { factor, offset = 0 } = SCALES[quantity](units);
  return metric * factor + offset;
}

export function toMetric(quantity: Quantity, value: number, units: Units): number {
  const { factor, offset = 0 } = SCALES[quantity](units);
  return (value - offset) / factor;
}

export interface Measure {
  value: number;
  unit: UnitName;
  decimals: number;
}

/** A metric figure as it is shown: converted, rounded, and never −0. */
export function measure(quantity: Quantity, metric: number, units: Units): Measure {
  const { unit, decimals } = SCALES[quantity](units);
  return { value: round(fromMetric(quantity, metric, units), decimals), unit, decimals };
}
