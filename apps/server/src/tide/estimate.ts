import { meanOf, round } from '@weather/core/math';
import type { TidePoint } from '@weather/core/schema';
import { type TideCurve, turningPoints } from '@weather/core/tide';
import { HOUR_MS, toMs } from '@weather/core/time';

/** The stretches with no hour missing: a high or low cannot be placed across a gap. */
function unbrokenRuns(levels: readonly TidePoint[]): TidePoint[][] {
  const runs: TidePoint[][] = [];
  for (const level of levels) {
    const previous = runs.at(-1)?.at(-1);
    if (previous && toMs(level.time) - toMs(previous.time) === HOUR_MS) runs.at(-1)?.push(level);
    else runs.push([level]);
  }
  return runs;
}

/** A tide from a model's hourly sea level. That is about the global mean, so it is centred on its own. */
export function estimateTide(levels: readonly TidePoint[]): TideCurve {
  const meanM = round(meanOf(levels.map(({ heightM }) => heightM)) ?? 0, 2);
  const points = levels.map(({ time, heightM }) => ({ time, heightM: round(heightM - meanM, 2) }));
  return { points, extremes: unbrokenRuns(points).flatMap(turningPoints) };
}
