import { expect, test } from 'vitest';
import { indexFromPollutants, pollutantIndex } from '.';
import { readReference, rowsOf } from '../../test/reference';

// At 25 °C and one atmosphere.
const UG_M3_PER_UNIT = { pm25: 1, pm10: 1, o3: 1960, no2: 1.88, so2: 2.62, co: 1145 };

test('each top of the European Environment Agency’s bands gives 20, 40, 60, 80 and 100', () => {
  const rows = rowsOf('aqi-eu.csv').filter(([edition]) => edition === 'revised');
  expect(rows).toHaveLength(5);
  for (const [, pollutant, , ...tops] of rows) {
    expect(tops.map((top) => pollutantIndex(pollutant, +top, 'eu'))).toEqual([20, 40, 60, 80, 100]);
  }
});

test('both ends of each US EPA band give its index, with ozone by the 8-hour table', () => {
  const rows = rowsOf('aqi-us.csv').filter(
    ([pollutant, averaging]) => pollutant !== 'o3' || averaging === '8h',
  );
  expect(rows).toHaveLength(35);
  for (const [pollutant, , , low, high, lowIndex, highIndex] of rows) {
    const indexAt = (value) => pollutantIndex(pollutant, value * UG_M3_PER_UNIT[pollutant], 'us');
    expect(indexAt(low)).toBeCloseTo(+lowIndex);
    expect(indexAt(high)).toBeCloseTo(+highIndex);
  }
});

test('the European index agrees with Open-Meteo’s own, hour by hour', () => {
  const { hourly } = JSON.parse(
    readReference('recordings/open-meteo-air-quality/buenos-aires-2026-11-06.json'),
  );
  const errors = hourly.european_aqi.flatMap((reported, hour) => {
    const values = {
      pm25: hourly.pm2_5[hour],
      pm10: hourly.pm10[hour],
      o3: hourly.ozone[hour],
      no2: hourly.nitrogen_dioxide[hour],
      so2: hourly.sulphur_dioxide[hour],
      co: null,
    };
    return reported === null ? [] : [Math.abs(indexFromPollutants(values, 'eu') - reported)];
  });
  console.info(`${errors.filter((error) => error === 0).length} of ${errors.length} hours are equal`);
  expect(errors).toHaveLength(106);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});
