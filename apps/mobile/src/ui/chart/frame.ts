import { maxOf, minOf } from '@weather/core/math';
import type { ChartPoint, ChartProps } from './types';

export const ICON_SIZE = 32;
export const BAR_HEIGHT = 30;
const CURVE_HEIGHT = 84;
/** Keeps dots at either end inside the box. */
const INSET = 8;
const GAP = 10;

/** Where everything lies in a chart's box. Time runs from the start side. */
export interface Frame {
  width: number;
  height: number;
  /** The shaded area, which holds the curve, its marks and the bars. */
  plotTop: number;
  plotBottom: number;
  min: number;
  max: number;
  x: (time: number) => number;
  y: (value: number) => number;
}

/** The height depends on the data alone, so the box is right before it is measured. */
export function frameFor(chart: ChartProps, width: number, lineHeight: number, isRtl: boolean): Frame {
  const { points, ticks, marks = [], range } = chart;
  const values = [...points, ...marks].map(({ value }) => value);
  const low = minOf([...values, range?.min]) ?? 0;
  const high = maxOf([...values, range?.max]) ?? 0;
  const [min, max] = low === high ? [low - 1, high + 1] : [low, high];

  const roomFor = (below: boolean): number => {
    const lines = marks
      .filter((mark) => Boolean(mark.below) === below)
      .map(({ label }) => label.split('\n').length);
    return GAP + 4 + lineHeight * (maxOf(lines) ?? 0);
  };
  const plotTop = ticks.some(({ condition }) => condition) ? ICON_SIZE + 4 : 0;
  const curveBottom = plotTop + roomFor(false) + CURVE_HEIGHT;
  const plotBottom = curveBottom + roomFor(true) + (points.some(({ bar }) => bar) ? BAR_HEIGHT : 0);

  const from = points[0]?.time ?? 0;
  const span = (points.at(-1)?.time ?? 0) - from || 1;
  const x = (time: number): number => {
    const distance = INSET + ((time - from) / span) * (width - 2 * INSET);
    return isRtl ? width - distance : distance;
  };
  const y = (value: number): number => curveBottom - ((value - min) / (max - min)) * CURVE_HEIGHT;
  return { width, height: plotBottom + 6 + lineHeight, plotTop, plotBottom, min, max, x, y };
}

export interface Spot {
  x: number;
  y: number;
}

/** The stretches between gaps, each from left to right. */
export function runsOf(points: readonly ChartPoint[], { x, y }: Frame): Spot[][] {
  const runs: Spot[][] = [[]];
  for (const { time, value } of points) {
    if (value === null) runs.push([]);
    else runs.at(-1)?.push({ x: x(time), y: y(value) });
  }
  return runs.filter((run) => run.length > 0).map((run) => run.sort((one, other) => one.x - other.x));
}

/** The curve's value at a time, or null in a gap and beyond its ends. */
export function valueAt(points: readonly ChartPoint[], time: number): number | null {
  const index = points.findIndex((point) => point.time >= time);
  const [before, after] = [points[index - 1], points[index]];
  if (after?.time === time) return after.value;
  if (before?.value == null || after?.value == null) return null;
  return before.value + ((after.value - before.value) * (time - before.time)) / (after.time - before.time);
}

export function nearestIndex(points: readonly ChartPoint[], frame: Frame, x: number): number {
  const distances = points.map(({ time }) => Math.abs(frame.x(time) - x));
  return distances.indexOf(Math.min(...distances));
}
