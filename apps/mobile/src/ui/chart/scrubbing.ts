/** How long a finger rests on a chart before it scrubs instead of swiping. */
export const HOLD_MS = 200;

/** How long the readout stays after the finger has left. */
export const LINGER_MS = 2000;

export interface ScrubberProps {
  summary: string;
  /** The words for the point at `index`, of `count`. */
  reading: string | undefined;
  index: number;
  count: number;
  isRtl: boolean;
  /** Takes the distance from the chart's left edge. */
  onPoint: (x: number) => void;
  /** Moves by so many points, forward in time. */
  onStep: (steps: number) => void;
  onLeave: () => void;
}
