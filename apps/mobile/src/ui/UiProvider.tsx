import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ToastHost } from './feedback/toast';
import { Direction } from './layout/Direction';
import { useNunito } from './text/font';
import { TypeContext } from './text/typeContext';
import { useSystemLook, useSystemTextScale } from './theme/system';
import type { SystemLook } from './theme/systemLook';
import { HOUSE_SKY, ThemeContext, themeFor } from './theme/theme';

/** Nunito covers Latin and Cyrillic. */
const SYSTEM_FONT_LANGUAGES = ['ar', 'hi', 'ja', 'ko', 'zh'];

interface Props extends Omit<SystemLook, 'dark'> {
  /** Overrides the system's text size. */
  textScale?: number;
  children: ReactNode;
}

/** Gives the whole app its theme, typeface, text size and direction. */
export function UiProvider({ theme, language, direction, textScale, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const systemScale = useSystemTextScale();
  const hasNunito = useNunito();
  const dark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const house = themeFor(HOUSE_SKY, dark);
  useSystemLook({ theme, dark, language, direction });

  const otherScript = SYSTEM_FONT_LANGUAGES.includes(language);
  return (
    <ThemeContext value={house}>
      <TypeContext value={{ scale: textScale ?? systemScale, hasNunito, otherScript }}>
        <Direction direction={direction} style={{ flex: 1, backgroundColor: house.colors.page }}>
          {children}
          <ToastHost />
        </Direction>
      </TypeContext>
    </ThemeContext>
  );
}
