import { createTidePredictor } from '@neaps/tide-predictor';
import { round } from '@weather/core/math';
import type { TideCurve } from '@weather/core/tide';
import { HOUR_MS, MINUTE_MS, toInstant } from '@weather/core/time';
import type { Station } from './stations';

const STEP_SECONDS = 1800;
/** A subordinate station's highs and lows are its reference's moved by up to half a day, so look that far out. */
const MAX_OFFSET_MS = 13 * HOUR_MS;

/** A station's astronomical tide above its chart datum: every half hour, and each high and low to the minute. */
export function predictTide(
  { constituents, meanLevelM, offsets }: Station,
  from: number,
  to: number,
): TideCurve {
  const predictor = createTidePredictor(
    constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    { offset: meanLevelM },
  );
  const span = (marginMs: number) => ({
    start: new Date(from - marginMs),
    end: new Date(to + marginMs),
    offsets,
  });
  const toPoint = ({ time, level }: { time: Date; level: number }) => ({
    time: toInstant(round(time.getTime() / MINUTE_MS) * MINUTE_MS),
    heightM: round(level, 2),
  });
  return {
    points: predictor.getTimelinePrediction({ ...span(0), timeFidelity: STEP_SECONDS }).map(toPoint),
    extremes: predictor
      .getExtremesPrediction(span(MAX_OFFSET_MS))
      .filter(({ time }) => time.getTime() >= from && time.getTime() <= to)
      .sort((a, b) => a.time.getTime() - b.time.getTime())
      .map((extreme) => ({ ...toPoint(extreme), type: extreme.high ? 'high' : 'low' })),
  };
}
