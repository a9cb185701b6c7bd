import { expect, test } from 'vitest';
import { heatIndexC, windChillC } from '.';
import { rowsOf } from '../../test/reference';

test('the heat index is within 1 °F of the National Weather Service’s chart', () => {
  const rows = rowsOf('heat-index.csv').filter((row) => row[3].trim() === 'nws-chart');
  expect(rows).toHaveLength(135);
  for (const [tempF, humidityPct, indexF] of rows) {
    expect(Math.abs(heatIndexC((tempF - 32) / 1.8, +humidityPct) * 1.8 + 32 - indexF)).toBeLessThanOrEqual(1);
  }
});

test('wind chill is within half a degree of Environment Canada’s chart', () => {
  const rows = rowsOf('wind-chill.csv');
  expect(rows).toHaveLength(192);
  for (const [tempC, windKmh, chill] of rows) {
    expect(Math.abs(windChillC(+tempC, windKmh / 3.6) - chill)).toBeLessThanOrEqual(0.5);
  }
});
