import { CONDITION_CODES, type ConditionCode } from './codes';

export interface ConditionTraits {
  falls: 'rain' | 'sleet' | 'snow' | 'ice' | null;
  intensity: 'light' | 'moderate' | 'heavy';
  showers: boolean;
  thunder: boolean;
}

function readTraits(code: ConditionCode): ConditionTraits {
  const falls = (['rain', 'sleet', 'snow'] as const).find((kind) => code.includes(kind)) ?? null;
  return {
    falls: code === 'freezingrain' ? 'ice' : falls,
    intensity: (['light', 'heavy'] as const).find((word) => code.startsWith(word)) ?? 'moderate',
    showers: code.includes('showers'),
    thunder: code.endsWith('thunder'),
  };
}

const TRAITS = Object.fromEntries(CONDITION_CODES.map((code) => [code, readTraits(code)])) as Record<
  ConditionCode,
  ConditionTraits
>;

/** What a code says. An unknown condition has no precipitation and no thunder. */
export const traitsOf = (code: ConditionCode | null): ConditionTraits => TRAITS[code ?? 'cloudy'];

/** The dry condition for a cloud cover, split where Open-Meteo splits it. */
export function conditionForCloud(cloudPct: number): ConditionCode {
  if (cloudPct < 20) return 'clearsky';
  if (cloudPct < 50) return 'fair';
  return cloudPct < 80 ? 'partlycloudy' : 'cloudy';
}
