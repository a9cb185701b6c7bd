import type { Settings } from '@weather/core/device';

/** What the system around the app is told about its look. */
export interface SystemLook {
  theme: Settings['theme'];
  dark: boolean;
  language: string;
  direction: 'ltr' | 'rtl';
}
