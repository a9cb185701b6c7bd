import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { TextStyle } from 'react-native';
import type { Weight } from './variants';

// Nunito runs light, so its faces stand in for the normal and bold of the fonts that back it up.
for (const [weight, url] of Object.entries({ 400: Nunito_600SemiBold, 700: Nunito_800ExtraBold })) {
  const face = new FontFace('Nunito', `url("${url}")`, { weight, display: 'swap' });
  document.fonts.add(face);
  // Loading before any text asks for it means that a cached font is there for the first paint.
  face.load().catch(console.warn);
}

/** The browser swaps the typeface in by itself. */
export const useNunito = (): boolean => true;

export const fontFor = (weight: Weight): TextStyle => ({
  fontFamily: 'Nunito, ui-rounded, system-ui, sans-serif',
  fontWeight: weight === '600' ? '400' : '700',
});
