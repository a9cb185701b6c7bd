import type { Sport } from '../../device';
import { cleanAir, fineWeather, type ForecastOptions, regularTide, TEST_NOW } from '../../testing';
import { type Outing, type SportInputs, sportWeek } from '..';

type Changes = Partial<Omit<SportInputs, 'weather'>> & ForecastOptions;

/** On 4 May the sun sets here at about 19:10 UTC, and twilight ends at about 19:45. */
const POINT = { latitude: 47, longitude: 0 };

export const SNOWY = { tempC: -5, snowDepthCm: 40 };

/** A fine week on a beach with clean air, but for the changes given. */
export function inputsFor({ point = POINT, aqiScale = 'eu', air, tide, ...forecast }: Changes = {}) {
  const { now = TEST_NOW } = forecast;
  return {
    point,
    aqiScale,
    weather: fineWeather(forecast),
    air: air === undefined ? cleanAir({ now }) : air,
    tide: tide === undefined ? regularTide({ now }) : tide,
  };
}

export const outlook = (sport: Sport, changes?: Changes) => sportWeek(sport, inputsFor(changes));
export const next = (sport: Sport, changes?: Changes) => outlook(sport, changes).next;
export const faultsOf = ({ findings }: Outing) => findings.flatMap(({ fault }) => fault ?? []);
