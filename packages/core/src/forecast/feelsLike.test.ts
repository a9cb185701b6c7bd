import { expect, test } from 'vitest';
import { feelsLikeC } from '.';

const feels = (tempC, humidityPct, windMs) => feelsLikeC({ tempC, humidityPct, windMs });

test('30 °C at 60 % feels like 33', () => expect(feels(30, 60, null)).toBeCloseTo(32.8, 1));

// Environment Canada's chart gives −18 for −10 °C in 20 km/h.
test('−10 °C in 20 km/h feels like −18', () => expect(feels(-10, null, 20 / 3.6)).toBeCloseTo(-17.9, 1));

test.each([
  [27, 90, 0],
  [35, 39, 0],
  [10.1, 50, 20],
  [-5, 50, 1.3],
])('%d °C, %d %% and %d m/s feel like the air', (tempC, humidityPct, windMs) => {
  expect(feels(tempC, humidityPct, windMs)).toBe(tempC);
});

test('a missing figure leaves a gap only where the rule needs it', () => {
  expect([feels(30, null, 2), feels(0, 50, null), feels(14, null, null)]).toEqual([null, null, 14]);
});
