import { expect, it } from 'vitest';
import { measure, type Units, WIND_UNITS } from '../units';
import { limitOf, quantityOf, STANDARD_THRESHOLDS, type Threshold, thresholdOf, thresholdSteps } from '.';

const METRIC: Units = { tempUnit: 'C', windUnit: 'ms', pressureUnit: 'hPa', precipUnit: 'mm' };
const IMPERIAL: Units = { tempUnit: 'F', windUnit: 'mph', pressureUnit: 'inHg', precipUnit: 'in' };

function shown(threshold: Threshold, units: Units) {
  const quantity = quantityOf(threshold);
  return thresholdSteps(threshold, units).map((metric) =>
    quantity ? measure(quantity, metric, units).value : metric,
  );
}

it("steps by round figures in the user's unit, through the standard value", () => {
  expect(shown('wind', IMPERIAL)).toEqual([20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75]);
  expect(shown('wind', { ...METRIC, windUnit: 'kmh' }).slice(7, 12)).toEqual([65, 70, 72, 75, 80]);
  expect(shown('heavyRain', IMPERIAL).slice(0, 5)).toEqual([0.1, 0.2, 0.3, 0.39, 0.5]);
  expect(shown('aqiEu', METRIC)).toEqual([40, 50, 60, 70, 80, 90, 100, 110, 120]);
});

it.each([METRIC, ...WIND_UNITS.map((windUnit) => ({ ...IMPERIAL, windUnit }))])(
  'has no two steps that read the same, and none out of range, in %j',
  (units) => {
    for (const threshold of Object.keys(STANDARD_THRESHOLDS) as Threshold[]) {
      const steps = thresholdSteps(threshold, units);
      expect(new Set(shown(threshold, units)).size).toBe(steps.length);
      expect(steps.map((step) => thresholdOf(threshold, { [threshold]: step }))).toEqual(steps);
      expect(steps).toContain(STANDARD_THRESHOLDS[threshold]);
    }
  },
);

it('holds an impossible threshold to its range', () => {
  expect(limitOf('gust', { wind: -1 })).toBe(8);
});
