import { type Settings, SettingsSchema } from '@weather/core/device';
import * as v from 'valibot';
import type { DevicePreferences } from '@/platform/device';

const FAHRENHEIT_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'BS', 'BZ', 'KY', 'PW'];
const METRES_A_SECOND_REGIONS = [
  'NO',
  'SE',
  'DK',
  'FI',
  'IS',
  'EE',
  'LV',
  'LT',
  'RU',
  'UA',
  'JP',
  'KR',
  'CN',
];
const EUROPEAN_ZONE = /^(Europe|Arctic)\/|^Atlantic\/(Azores|Canary|Faroe|Madeira|Reykjavik)/;

/** Units follow the device's region, and the air quality scale its time zone. */
export function defaultSettings({ locales, fahrenheit, timeZone }: DevicePreferences): Settings {
  const region = locales[0]?.region ?? '';
  const isCustomary = FAHRENHEIT_REGIONS.includes(region);
  const metricWind = METRES_A_SECOND_REGIONS.includes(region) ? 'ms' : 'kmh';
  return v.parse(SettingsSchema, {
    tempUnit: (fahrenheit ?? isCustomary) ? 'F' : 'C',
    windUnit: isCustomary || region === 'GB' ? 'mph' : metricWind,
    pressureUnit: isCustomary ? 'inHg' : 'hPa',
    precipUnit: isCustomary ? 'in' : 'mm',
    aqiScale: EUROPEAN_ZONE.test(timeZone) ? 'eu' : 'us',
  });
}
