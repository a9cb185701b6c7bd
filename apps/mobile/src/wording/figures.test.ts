import { testVoice } from '@test/voice';
import { compassLetters, fromDirection } from './compass';
import { formatNumber, formatPercent, formatQuantity, formatTemp, GAP } from './figures';

const metric = testVoice();
const american = testVoice({
  region: 'US',
  tempUnit: 'F',
  windUnit: 'mph',
  pressureUnit: 'inHg',
  precipUnit: 'in',
});

test('a temperature near zero is never "−0°"', () => {
  expect(formatTemp(metric, -0.3)).toBe('0°');
  expect(formatTemp(american, -17.9)).toBe('0°');
  expect(formatTemp(metric, -7.6)).toBe('−8°');
  expect(formatTemp(american, 5, 'tempChange')).toBe('9°');
});

test.each([
  ['temp', 20, '20°C', '68°F'],
  ['tempChange', 5, '5°C', '9°F'],
  ['wind', 10, '10 m/s', '22 mph'],
  ['pressure', 1013.25, '1013 hPa', '29.92 inHg'],
  ['pressure', 1015.9, '1016 hPa', '30.00 inHg'],
  ['precip', 10, '10 mm', '0.39 in'],
  ['precip', 0.1, '0.1 mm', '<0.01 in'],
  ['precip', 0, '0 mm', '0 in'],
  ['snow', 5, '5 cm', '2 in'],
  ['seaHeight', -2, '−2.0 m', '−6.6 ft'],
  ['elevation', 1000, '1000 m', '3281 ft'],
  ['distance', 12.3, '12.3 km', '7.6 mi'],
])('%s %d is %s or %s', (quantity, value, inMetric, inAmerican) => {
  expect(formatQuantity(metric, quantity, value)).toBe(inMetric.replace(' ', '\u00a0'));
  expect(formatQuantity(american, quantity, value)).toBe(inAmerican.replace(' ', '\u00a0'));
});

test('a missing figure is a gap, with no unit', () => {
  const texts = [formatTemp, formatPercent, formatNumber, compassLetters].map((format) =>
    format(metric, null),
  );
  expect([...texts, formatQuantity(metric, 'wind', null)]).toEqual(Array(5).fill(GAP));
});

test('numbers follow the locale', () => {
  const german = testVoice({ language: 'de', region: 'DE' });
  expect(formatNumber(german, 2.45, 1)).toBe('2,5');
  expect(formatPercent(german, 60.6)).toBe('61\u00a0%');
  expect(formatPercent(metric, 61)).toBe('61%');
});

test('in Arabic a temperature keeps its sign and degree mark in place', () => {
  const text = formatTemp(testVoice({ language: 'ar', region: 'EG' }), -5);
  expect(text).toMatch(/^\u2066+−[5٥]\u2069?°\u2069$/);
});

test('wind from 0° is from the north', () => {
  expect(fromDirection(metric, 0)).toBe('From the north');
  expect(compassLetters(metric, 230)).toBe('SW');
});
