import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compassPoint, fromMetric, measure, toMetric } from '.';

const METRIC = { tempUnit: 'C', windUnit: 'ms', pressureUnit: 'hPa', precipUnit: 'mm' };
const US = { tempUnit: 'F', windUnit: 'mph', pressureUnit: 'inHg', precipUnit: 'in' };

test.each([
  ['temp', -0.3, METRIC, 0, 'C'],
  ['temp', -17.9, US, 0, 'F'],
  ['temp', 100, US, 212, 'F'],
  ['tempChange', 5, US, 9, 'F'],
  ['pressure', 1013.25, US, 29.92, 'inHg'],
  ['wind', 20, US, 45, 'mph'],
  ['wind', 20, { ...METRIC, windUnit: 'kmh' }, 72, 'kmh'],
  ['wind', 20, { ...METRIC, windUnit: 'kn' }, 39, 'kn'],
  ['precip', 12.7, US, 0.5, 'in'],
  ['snow', 10, US, 3.9, 'in'],
  ['seaHeight', -2.6, US, -8.5, 'ft'],
  ['distance', 16.1, US, 10, 'mi'],
])('%s of %d is shown as the right figure', (quantity, metric, units, value, unit) => {
  expect(measure(quantity, metric, units)).toMatchObject({ value, unit });
});

test('converting there and back changes nothing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('temp', 'wind', 'precip', 'snow'),
      fc.integer({ min: -90, max: 200 }),
      (kind, n) => {
        expect(toMetric(kind, fromMetric(kind, n, US), US)).toBeCloseTo(n, 9);
      },
    ),
  );
});

test('bearings name the nearest of eight points', () => {
  expect([0, 22, 23, 180, 337, 338, 360, -90].map(compassPoint)).toEqual([
    'n',
    'n',
    'ne',
    's',
    'nw',
    'n',
    'n',
    'w',
  ]);
});
