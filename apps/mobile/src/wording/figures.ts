import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type Figure, round } from '@weather/core/math';
import { measure, type Quantity, type UnitName } from '@weather/core/units';
import { numberFormat } from './formats';
import type { Voice } from './voice';

/** Stands where a figure is missing. */
export const GAP = '–';

const NO_BREAK_SPACE = '\u00a0';

const UNIT_SYMBOLS: Record<Exclude<UnitName, 'C' | 'F'>, MessageDescriptor> = {
  ms: msg({ message: 'm/s', context: 'unit: metres per second' }),
  kmh: msg({ message: 'km/h', context: 'unit: kilometres per hour' }),
  mph: msg({ message: 'mph', context: 'unit: miles per hour' }),
  kn: msg({ message: 'kn', context: 'unit: knots' }),
  hPa: msg({ message: 'hPa', context: 'unit: hectopascals' }),
  inHg: msg({ message: 'inHg', context: 'unit: inches of mercury' }),
  mm: msg({ message: 'mm', context: 'unit: millimetres' }),
  cm: msg({ message: 'cm', context: 'unit: centimetres' }),
  m: msg({ message: 'm', context: 'unit: metres' }),
  km: msg({ message: 'km', context: 'unit: kilometres' }),
  in: msg({ message: 'in', context: 'unit: inches' }),
  ft: msg({ message: 'ft', context: 'unit: feet' }),
  mi: msg({ message: 'mi', context: 'unit: miles' }),
};

/** These keep their trailing zeros: 30.00 inHg, 2.0 m. */
const FIXED_DECIMALS: readonly Quantity[] = ['pressure', 'seaHeight'];
/** A trace of these must not round to "0", which reads as dry. */
const FALLING: readonly Quantity[] = ['precip', 'snow'];

/** Keeps a sign or a degree mark on its own side of the digits inside right-to-left text. */
export const leftToRight = (voice: Voice, text: string): string =>
  voice.direction === 'rtl' ? `\u2066${text}\u2069` : text;

function digits(voice: Voice, value: number, minDecimals: number, maxDecimals: number): string {
  const options = { minimumFractionDigits: minDecimals, maximumFractionDigits: maxDecimals };
  const text = numberFormat(voice.locale, options).format(Math.abs(value));
  return value < 0 ? leftToRight(voice, `−${text}`) : text;
}

/** Up to `decimals` places, and never "−0". */
export const formatNumber = (voice: Voice, value: Figure, decimals = 0): string =>
  value === null ? GAP : digits(voice, round(value, decimals), 0, decimals);

export const formatPercent = (voice: Voice, percent: Figure): string =>
  percent === null ? GAP : numberFormat(voice.locale, { style: 'percent' }).format(round(percent) / 100);

/** A metric figure in the user's unit, without the unit. */
export function formatValue(voice: Voice, quantity: Quantity, metric: Figure): string {
  if (metric === null) return GAP;
  const { value, decimals } = measure(quantity, metric, voice.units);
  if (value === 0 && metric > 0 && FALLING.includes(quantity)) {
    return `<${digits(voice, 10 ** -decimals, decimals, decimals)}`;
  }
  return digits(voice, value, FIXED_DECIMALS.includes(quantity) ? decimals : 0, decimals);
}

export const unitSymbol = (voice: Voice, unit: UnitName): string =>
  unit === 'C' || unit === 'F' ? leftToRight(voice, `°${unit}`) : voice.say(UNIT_SYMBOLS[unit]);

export const unitOf = (voice: Voice, quantity: Quantity): string =>
  unitSymbol(voice, measure(quantity, 0, voice.units).unit);

/** "14°". For a difference of temperatures, pass `tempChange`. */
export const formatTemp = (voice: Voice, tempC: Figure, quantity: 'temp' | 'tempChange' = 'temp'): string =>
  tempC === null ? GAP : leftToRight(voice, `${formatValue(voice, quantity, tempC)}°`);

/** A metric figure with the user's unit: "5 m/s", "14°C". */
export function formatQuantity(voice: Voice, quantity: Quantity, metric: Figure): string {
  if (metric === null) return GAP;
  const value = formatValue(voice, quantity, metric);
  return quantity === 'temp' || quantity === 'tempChange'
    ? leftToRight(voice, `${value}°${voice.units.tempUnit}`)
    : value + NO_BREAK_SPACE + unitOf(voice, quantity);
}
