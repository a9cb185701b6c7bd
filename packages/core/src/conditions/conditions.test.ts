import { expect, test } from 'vitest';
import { conditionForCloud, precipKindOf, traitsOf } from '.';

test('a code tells what falls, how hard, and whether it thunders', () => {
  expect(traitsOf('heavysleetshowersandthunder')).toEqual({
    falls: 'sleet',
    intensity: 'heavy',
    showers: true,
    thunder: true,
  });
  expect(traitsOf('lightrain')).toEqual({
    falls: 'rain',
    intensity: 'light',
    showers: false,
    thunder: false,
  });
  expect(traitsOf('fog').falls).toBeNull();
});

test.each([
  ['freezingrain', -3, 'ice'],
  ['snow', 3, 'snow'],
  ['rain', 0.9, 'snow'],
  ['rain', 1, 'rain'],
  ['sleet', 2, 'rain'],
  [null, null, 'rain'],
])('%s at %s °C counts as %s', (conditionCode, tempC, kind) => {
  expect(precipKindOf({ conditionCode, tempC })).toBe(kind);
});

test('cloud cover splits at 20, 50 and 80 per cent', () => {
  expect([19, 20, 50, 80].map(conditionForCloud)).toEqual(['clearsky', 'fair', 'partlycloudy', 'cloudy']);
});
