type Property = 'opacity' | 'scale' | 'rotate' | 'translateX' | 'translateY';

export interface Movement {
  durationMs: number;
  /** Where in the loop each step falls, from 0 to 1. */
  at: number[];
  /** A value for each step. Turns are in degrees, and distances in hundredths of the drawing's size. */
  values: Partial<Record<Property, number[]>>;
  /** Keeps one speed, where the others ease in and out. */
  steady?: boolean;
}

const THERE_AND_BACK = [0, 0.5, 1];

const fall = (durationMs: number, slant: number): Movement => ({
  durationMs,
  at: [0, 0.25, 0.75, 1],
  values: {
    translateY: [-8, -4, 4, 8],
    translateX: [slant, slant / 2, -slant / 2, -slant],
    opacity: [0, 1, 1, 0],
  },
  steady: true,
});

/** Every loop in the app. Phones and browsers play the same table. */
export const MOVEMENTS = {
  breathe: { durationMs: 5200, at: THERE_AND_BACK, values: { translateY: [0, -2, 0], scale: [1, 1.025, 1] } },
  turn: { durationMs: 60_000, at: [0, 1], values: { rotate: [0, 360] }, steady: true },
  drift: { durationMs: 6400, at: THERE_AND_BACK, values: { translateX: [0, 4, 0] } },
  twinkle: { durationMs: 3600, at: THERE_AND_BACK, values: { opacity: [1, 0.35, 1] } },
  blink: { durationMs: 4700, at: [0, 0.94, 0.95, 0.98, 0.99, 1], values: { opacity: [1, 1, 0, 0, 1, 1] } },
  flash: { durationMs: 3800, at: [0, 0.7, 0.8, 0.9, 1], values: { opacity: [1, 1, 0.3, 1, 1] } },
  rain: fall(1300, 2),
  rainSlowly: fall(1700, 2),
  snow: fall(3300, 1),
  snowSlowly: fall(4300, -1),
} satisfies Record<string, Movement>;
export type MovementName = keyof typeof MOVEMENTS;

/** How a card comes to rest. */
export const SETTLE = { rise: 14, durationMs: 380, staggerMs: 50 };

/** A step's value as a style takes it, for a drawing of the given size. */
export function styleValue(property: string, value: number, size: number): number | string {
  if (property === 'rotate') return `${value}deg`;
  return property.startsWith('translate') ? (value * size) / 100 : value;
}
