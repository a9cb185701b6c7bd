import type { Messages } from '@lingui/core';
import type { Language } from '@weather/core/device';

type Catalogue = () => Promise<{ messages: Messages }>;

/** Each is loaded when its language is chosen. A language without one reads English. */
export const CATALOGUES: { en: Catalogue } & Partial<Record<Language, Catalogue>> = {
  en: () => import('./locales/en.po'),
};
