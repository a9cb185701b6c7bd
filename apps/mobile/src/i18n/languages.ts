import { type Language, LANGUAGES, type Settings } from '@weather/core/device';
import type { DevicePreferences } from '@/platform/device';

export type Direction = 'ltr' | 'rtl';

/** Each in its own words, so that a person can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ru: 'Русский',
  ar: 'العربية',
  hi: 'हिन्दी',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};

// A region would bring Traditional characters to Chinese, and to Arabic other digits than its plurals use.
const WITHOUT_REGION: readonly Language[] = ['ar', 'zh'];

type Locales = DevicePreferences['locales'];

/** "System" is the first language on the device's list that the app speaks. */
export function chooseLanguage(setting: Settings['language'], locales: Locales): Language {
  if (setting !== 'system') return setting;
  const spoken = locales.flatMap(({ language }) => LANGUAGES.filter((known) => known === language));
  return spoken[0] ?? 'en';
}

/** The tag for numbers and dates: the app's language with the device's region. */
export function chooseLocale(language: Language, locales: Locales): string {
  const region = (locales.find((locale) => locale.language === language) ?? locales[0])?.region;
  return region && !WITHOUT_REGION.includes(language) ? `${language}-${region}` : language;
}

export const directionOf = (language: Language): Direction => (language === 'ar' ? 'rtl' : 'ltr');
