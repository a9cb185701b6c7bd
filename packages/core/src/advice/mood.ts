import { traitsOf } from '../conditions';
import { hourAt, type WeatherNow } from '../forecast';
import { findHazards } from '../hazards';
import type { AirHour } from '../schema';
import { isBlustery } from './concerns';
import { conditionNow } from './conditionNow';

export type WeatherMood = 'hot' | 'cold' | 'badAir' | 'windy';

const FEELS_C = { hotFrom: 32, coldUpTo: -8 };

/** How the character feels now. Rain and snow have faces of their own, so they keep them. */
export function moodNow(weather: WeatherNow, airHours: readonly AirHour[] = []): WeatherMood | undefined {
  const { current, hours, now } = weather;
  if (!current || traitsOf(conditionNow(weather)).falls) return undefined;
  if (findHazards({ airHours }, { from: now, to: now + 1 }).length > 0) return 'badAir';
  if (isBlustery({ windMs: current.windMs, gustMs: hourAt(hours, now)?.gustMs ?? null })) return 'windy';
  const feelsC = current.feelsLikeC ?? current.tempC;
  if (feelsC === null) return undefined;
  if (feelsC >= FEELS_C.hotFrom) return 'hot';
  return feelsC <= FEELS_C.coldUpTo ? 'cold' : undefined;
}
