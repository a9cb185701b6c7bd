import type { Zone } from '../schema';
import { DAY_MS, floorTo, MINUTE_MS, toInstant } from './instant';

const DAYS_BACK = 7;
const DAYS_AHEAD = 371;
// No zone changes its clocks and back within a week.
const SCAN_STEP_MS = 7 * DAY_MS;

function offsetReader(timeZone: string): (ms: number) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (ms) => {
    const [month = 1, day, year = 0, hour, minute] = (format.format(ms).match(/\d+/g) ?? []).map(Number);
    return (Date.UTC(year, month - 1, day, hour, minute) - ms) / MINUTE_MS;
  };
}

function findChange(offsetAt: (ms: number) => number, from: number, to: number): number {
  const before = offsetAt(from);
  while (to - from > MINUTE_MS) {
    const middle = floorTo((from + to) / 2, MINUTE_MS);
    if (offsetAt(middle) === before) from = middle;
    else to = middle;
  }
  return to;
}

/** Reads an IANA zone's offsets for the year ahead from the runtime. Throws a RangeError for a name it lacks. */
export function zoneFromName(name: string, now: number): Zone {
  const offsetAt = offsetReader(name);
  const start = floorTo(now, DAY_MS) - DAYS_BACK * DAY_MS;
  let minutes = offsetAt(start);
  const offsets = [{ from: toInstant(start), minutes }];
  for (let from = start; from < now + DAYS_AHEAD * DAY_MS; from += SCAN_STEP_MS) {
    const next = offsetAt(from + SCAN_STEP_MS);
    if (next === minutes) continue;
    minutes = next;
    offsets.push({ from: toInstant(findChange(offsetAt, from, from + SCAN_STEP_MS)), minutes });
  }
  return { name, offsets };
}
