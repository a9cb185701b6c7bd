/** A figure that may be missing. */
export type Figure = number | null;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Rounds half away from zero, and never gives −0. */
export function round(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale + 0;
}

export const lerp = (from: number, to: number, share: number): number => from + (to - from) * share;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** The same direction, from 0 up to 360. */
export const wrapDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The shortest turn from one bearing to another, from −180 up to 180. */
export const turnBetween = (fromDeg: number, toDeg: number): number =>
  wrapDegrees(toDeg - fromDeg + 180) - 180;

export const known = (values: readonly (Figure | undefined)[]): number[] =>
  values.filter((value) => value != null);

const overKnown =
  (reduce: (values: number[]) => number) =>
  (values: readonly (Figure | undefined)[]): Figure => {
    const present = known(values);
    return present.length > 0 ? reduce(present) : null;
  };

const total = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/** These skip gaps, and give null when there is nothing else. */
export const minOf = overKnown((values) => Math.min(...values));
export const maxOf = overKnown((values) => Math.max(...values));
export const sumOf = overKnown(total);
export const meanOf = overKnown((values) => total(values) / values.length);
