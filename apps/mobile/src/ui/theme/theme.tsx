import { createContext, type ReactNode, useContext } from 'react';
import { type Palette, paletteFor } from './palettes';
import type { Sky } from './sky';
import { type Tone, type ToneColors, tonesFor } from './tones';

export interface Theme {
  sky: Sky;
  dark: boolean;
  colors: Palette;
  tones: Record<Tone, ToneColors>;
}

/** The tint of screens that belong to no place. */
export const HOUSE_SKY: Sky = 'dusk';

const themes = new Map<string, Theme>();

/** Always the same object for the same arguments, so that nothing renders again needlessly. */
export function themeFor(sky: Sky, dark: boolean): Theme {
  const key = `${sky} ${dark}`;
  const theme = themes.get(key) ?? { sky, dark, colors: paletteFor(sky, dark), tones: tonesFor(dark) };
  themes.set(key, theme);
  return theme;
}

/** The theme for text that stands on the sky itself: the night sky is dark in the light theme too. */
export const themeOnSky = ({ sky, dark }: Theme): Theme => themeFor(sky, dark || sky === 'night');

export const ThemeContext = createContext(themeFor(HOUSE_SKY, false));

export const useTheme = (): Theme => useContext(ThemeContext);

/** Tints everything inside it. */
export function SkyProvider({ sky, children }: { sky: Sky; children: ReactNode }): ReactNode {
  return <ThemeContext value={themeFor(sky, useTheme().dark)}>{children}</ThemeContext>;
}
