export interface Angle {
  degrees: number;
  /** Known when a hemisphere's letter is given. */
  axis: 'latitude' | 'longitude' | null;
}

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const MARKED = new RegExp(`^(${NUMBER}) ?(?:°(?: ?(${NUMBER}) ?(?:'(?: ?(${NUMBER}) ?"?)?)?)?)?$`);
const SPACED = new RegExp(`^(${NUMBER}) (${NUMBER})'?(?: (${NUMBER})"?)?$`);
const SIGN_AND_LETTER = /^([NSEW]?) ?([+-]?)(.+?) ?([NSEW]?)$/;

/** Reads one angle: decimal degrees, or degrees with minutes and seconds. Null if the text is anything else. */
export function readAngle(text: string): Angle | null {
  const [, before = '', sign = '', body = '', after = ''] = SIGN_AND_LETTER.exec(text) ?? [];
  const letter = before + after;
  if (letter.length > 1 || (letter && sign)) return null;

  // Without marks, only a hemisphere's letter shows where the angle ends.
  const match = MARKED.exec(body) ?? (letter ? SPACED.exec(body) : null);
  if (!match) return null;
  const parts = match
    .slice(1)
    .filter(Boolean)
    .map((part) => Number(part.replace(',', '.')));
  if (!parts.slice(0, -1).every(Number.isInteger) || parts.slice(1).some((part) => part >= 60)) return null;

  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return {
    degrees: sign === '-' || letter === 'S' || letter === 'W' ? -size : size,
    axis: letter ? ('NS'.includes(letter) ? 'latitude' : 'longitude') : null,
  };
}
