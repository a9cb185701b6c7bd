import { CONDITION_CODES } from '@weather/core/conditions';
import { parse } from 'react-native-svg';
import { characterSvg } from './drawing';

const MOODS = ['hot', 'cold', 'badAir', 'windy', 'sleepy', 'puzzled', 'sad'];

test('every condition has a drawing of its own', () => {
  const drawings = CONDITION_CODES.map((condition) => characterSvg({ condition, isDay: true }));
  expect(new Set(drawings).size).toBe(CONDITION_CODES.length);
});

test('every drawing parses on a phone and defines the paints that it uses', () => {
  for (const condition of [...CONDITION_CODES, null])
    for (const casting of [
      { isDay: false },
      ...[undefined, ...MOODS].map((mood) => ({ isDay: true, mood })),
    ]) {
      const svg = characterSvg({ condition, ...casting });
      expect(svg).not.toMatch(/NaN|undefined/);
      expect(parse(svg).children.length).toBeGreaterThan(1);
      for (const [, paint] of svg.matchAll(/url\(#(\w+)\)/g)) expect(svg).toContain(`id="${paint}"`);
    }
});

test.each(['clearsky', 'fair', 'partlycloudy', 'rainshowers'])(
  '%s has the sun by day and the moon by night',
  (condition) => {
    const bodies = (isDay) => [...new Set(characterSvg({ condition, isDay }).match(/url\(#(sun|moon)\)/g))];
    expect([bodies(true), bodies(false)]).toEqual([['url(#sun)'], ['url(#moon)']]);
  },
);
