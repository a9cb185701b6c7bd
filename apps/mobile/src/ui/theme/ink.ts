import type { Palette } from './palettes';
import { useTheme } from './theme';
import type { Tone } from './tones';

export interface InkProps {
  color?: keyof Palette;
  /** Outranks `color`. */
  tone?: Tone;
}

export function useInk({ color = 'ink', tone }: InkProps): string {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].ink : colors[color];
}
