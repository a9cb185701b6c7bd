import type { MovementName } from '../motion/movements';

/** Every character is drawn on a square of this side. */
export const CANVAS = 200;

export interface Group {
  parts: Part[];
  movement?: MovementName;
  /** Shrinks the parts' own canvas into this square. */
  box?: [x: number, y: number, side: number];
}

/** SVG markup, or a group that moves or is placed as one. */
export type Part = string | Group;

export const moving = (movement: MovementName, ...parts: Part[]): Group => ({ movement, parts });
export const placed = (box: NonNullable<Group['box']>, ...parts: Part[]): Group => ({ box, parts });

export const circle = (x: number, y: number, r: number, fill: string, opacity = 1): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string, opacity = 1): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (path: string, color: string, width: number, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;

/** A filled shape. `round` swells it and softens its corners. */
export const shape = (path: string, fill: string, round = 0, edge = fill): string =>
  `<path d="${path}" fill="${fill}" stroke="${round ? edge : 'none'}" stroke-width="${round}" stroke-linejoin="round"/>`;

export const transformed = (transform: string, markup: string): string =>
  `<g transform="${transform}">${markup}</g>`;

export const at = (x: number, y: number, scale: number, markup: string): string =>
  transformed(`translate(${x} ${y}) scale(${scale})`, markup);

/** The part as still markup. */
export function flatten(part: Part): string {
  if (typeof part === 'string') return part;
  const markup = part.parts.map(flatten).join('');
  return part.box ? at(part.box[0], part.box[1], part.box[2] / CANVAS, markup) : markup;
}
