import type { Point } from '../geo';
import type { Warning, Warnings } from '../schema';
import { DAY_MS, floorTo, toInstant } from '../time';
import { nearestSampleTown, STORMY_TOWN } from './towns';

const idOn = (day: number): string => `sample-gale-${toInstant(day).slice(0, 10)}`;

/** Renewed each day as an update of the day before's. */
const galeWarning = (day: number): Warning => ({
  id: idOn(day),
  replaces: [idOn(day - DAY_MS)],
  issuer: 'Sample weather service',
  event: 'gale',
  hazard: 'wind',
  level: 'severe',
  title: 'Gale warning (sample)',
  area: STORMY_TOWN.region,
  description:
    'A south-westerly gale with violent gusts in squalls. This is sample data, not a real warning.',
  instruction: 'Tie down loose things, and keep away from cliffs and piers.',
  startsAt: toInstant(day),
  endsAt: toInstant(day + 2 * DAY_MS),
});

export const sampleWarnings = (point: Point, now: number): Warnings => ({
  fetchedAt: toInstant(now),
  source: 'sample',
  warnings: nearestSampleTown(point) === STORMY_TOWN ? [galeWarning(floorTo(now, DAY_MS))] : [],
});
