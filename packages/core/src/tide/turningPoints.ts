import { round } from '../math';
import type { TideExtreme, TidePoint } from '../schema';
import { MINUTE_MS, toInstant, toMs } from '../time';

/** Water that comes back by less than this has not turned: models give heights in 1 cm steps. */
const MIN_TURN_M = 0.025;

/** The top of the parabola through a peak and its neighbours. A level run counts as one sample at its middle. */
function refine(points: readonly TidePoint[], first: number, type: TideExtreme['type']): TideExtreme[] {
  let last = first;
  while (points[last + 1]?.heightM === points[first]?.heightM) last++;
  const [before, start, end, after] = [points[first - 1], points[first], points[last], points[last + 1]];
  if (!before || !start || !end || !after) return [];
  const middle = (toMs(start.time) + toMs(end.time)) / 2;
  const reach = toMs(after.time) - middle;
  const slope = (after.heightM - before.heightM) / 2;
  const bend = before.heightM + after.heightM - 2 * start.heightM;
  const shift = -slope / bend;
  // Two equal samples straddle the peak, which stands above both by a sixteenth of the bend.
  const lift = last - first === 1 ? -bend / 16 : (slope * shift) / 2;
  const time = toInstant(round((middle + shift * reach) / MINUTE_MS) * MINUTE_MS);
  return [{ time, type, heightM: round(start.heightM + lift, 2) }];
}

/** Highs and lows, to the minute, from evenly spaced samples. They alternate, and the ends are never one. */
export function turningPoints(points: readonly TidePoint[]): TideExtreme[] {
  const height = (index: number): number => points[index]?.heightM ?? NaN;
  const turns: TideExtreme[] = [];
  let [highest, lowest] = [0, 0];
  let heading: TideExtreme['type'] | undefined;
  points.forEach(({ heightM }, index) => {
    if (heightM > height(highest)) highest = index;
    if (heightM < height(lowest)) lowest = index;
    if (heading !== 'low' && height(highest) - heightM >= MIN_TURN_M) {
      turns.push(...refine(points, highest, 'high'));
      [heading, lowest] = ['low', index];
    } else if (heading !== 'high' && heightM - height(lowest) >= MIN_TURN_M) {
      turns.push(...refine(points, lowest, 'low'));
      [heading, highest] = ['high', index];
    }
  });
  return turns;
}
