import { testVoice } from '@test/voice';
import { nextSunEvent, sunDay } from '@weather/core/sky';
import { fixedZone, localDate, toMs } from '@weather/core/time';
import { daylightChangeText, lightTimes, sunVerdict } from './sun';

const voice = testVoice();
const TROMSO = { latitude: 69.6489, longitude: 18.95508 };
const REYKJAVIK = { latitude: 64.13548, longitude: -21.89541 };
const UTC = fixedZone(0);

test.each([
  [REYKJAVIK, '2026-01-03T08:00Z', 'Sunrise at 11:17', null],
  [REYKJAVIK, '2026-01-02T20:00Z', 'Sunrise tomorrow at 11:17', null],
  [REYKJAVIK, '2026-06-21T23:00Z', 'Sunset at 00:04', null],
  [REYKJAVIK, '2026-06-22T00:01Z', 'Sunset at 00:04', null],
  [TROMSO, '2026-06-21T01:00Z', 'Sun stays up', 'It next sets on 25 Jul'],
  [TROMSO, '2027-01-14T12:00Z', 'Sun stays down', 'It next rises on 15 Jan'],
])('at %o on %s the sun reads "%s"', (point, instant, headline, detail) => {
  const now = toMs(instant);
  const day = sunDay(point, UTC, localDate(UTC, now));
  expect(sunVerdict(voice, day, nextSunEvent(point, now), UTC, now)).toEqual({ headline, detail });
});

test('only the twilight and golden hours that happen are listed', () => {
  const listed = (point, date) =>
    lightTimes(voice, sunDay(point, UTC, date), UTC).map(
      ({ label, value }) => `${label} ${value.replace(/\d\d:\d\d/g, 'T')}`,
    );
  expect(listed(REYKJAVIK, '2026-01-03')).toEqual([
    'Twilight begins T',
    'Golden hour T–T',
    'Twilight ends T',
  ]);
  expect(listed(TROMSO, '2026-06-21')).toEqual(['Morning golden hour Until T', 'Evening golden hour From T']);
  expect(listed(TROMSO, '2026-12-21')).toEqual(['Twilight begins T', 'Twilight ends T']);
});

test('a change of daylight under a minute is in seconds', () => {
  expect([200_000, -12_000, 300].map((ms) => daylightChangeText(voice, ms).replace(/\s/g, ' '))).toEqual([
    '3 min more than yesterday',
    '12 s less than yesterday',
    'The same as yesterday',
  ]);
});
