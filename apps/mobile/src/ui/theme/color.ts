import { clamp, lerp } from '@weather/core/math';

const channel = (hex: string, index: number): number => parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);

/** The `#rrggbb` colour that lies `share` of the way from one to the other. */
export function mix(from: string, to: string, share: number): string {
  const pairs = [0, 1, 2].map((index) =>
    Math.round(lerp(channel(from, index), channel(to, index), clamp(share, 0, 1)))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${pairs.join('')}`;
}
