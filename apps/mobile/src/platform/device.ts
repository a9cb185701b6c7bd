import { getCalendars, getLocales } from 'expo-localization';

/** What the system's own settings say. */
export interface DevicePreferences {
  /** Most wanted first. */
  locales: { language: string | null; region: string | null }[];
  hour12: boolean;
  /** Null in a browser, which has no such setting. */
  fahrenheit: boolean | null;
  timeZone: string;
}

export function devicePreferences(): DevicePreferences {
  const locales = getLocales();
  const [{ languageTag, temperatureUnit }] = locales;
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return {
    locales: locales.map(({ languageCode, regionCode }) => ({ language: languageCode, region: regionCode })),
    // A browser tells only its locale's habit.
    hour12:
      uses24hourClock === null
        ? new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12 === true
        : !uses24hourClock,
    fahrenheit: temperatureUnit === null ? null : temperatureUnit === 'fahrenheit',
    timeZone: timeZone ?? 'UTC',
  };
}
