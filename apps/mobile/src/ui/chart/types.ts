import type { ConditionCode } from '@weather/core/conditions';
import type { Figure } from '@weather/core/math';

export interface ChartPoint {
  time: number;
  value: Figure;
  /** Rain in the step that starts at `time`. */
  bar?: Figure;
}

export interface ChartTick {
  time: number;
  label: string;
  condition?: ConditionCode | null;
  isDay?: boolean;
}

export interface ChartMark {
  time: number;
  value: number;
  /** May have several lines. */
  label: string;
  below?: boolean;
}

export interface TimeSpan {
  from: number;
  to: number;
}

export interface ChartProps {
  /** In order of time. Steps may be uneven. */
  points: readonly ChartPoint[];
  /** What a screen reader says of the whole chart. */
  summary: string;
  /** The readout for one point. */
  describe: (index: number) => string;
  /** Evenly spaced. As many are drawn as fit. */
  ticks: readonly ChartTick[];
  marks?: readonly ChartMark[];
  now?: number;
  nights?: readonly TimeSpan[];
  highlight?: TimeSpan;
  colorOf?: (value: number) => string;
  /** The scale covers at least this. */
  range?: { min?: number; max?: number };
  /** A full-height bar is at least this much. */
  barMax?: number;
}
