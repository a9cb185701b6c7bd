import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Typesetting } from './typeContext';
import type { Weight } from './variants';

/** Loads the typeface. Text is drawn in the system's until this is true. */
export const useNunito = (): boolean =>
  useFonts({ Nunito600: Nunito_600SemiBold, Nunito800: Nunito_800ExtraBold })[0];

/** Phones need a family for each weight, and lose the weight of letters that it lacks. */
export const fontFor = (weight: Weight, { hasNunito, otherScript }: Typesetting): TextStyle =>
  hasNunito && !otherScript
    ? { fontFamily: `Nunito${weight}` }
    : { fontWeight: weight === '600' ? '400' : '700' };
