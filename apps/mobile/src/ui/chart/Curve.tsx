import { lerp } from '@weather/core/math';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
// The package's index would bring every other kind of chart along.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { LinearGradient, Stop } from 'react-native-svg';
import type { Frame, Spot } from './frame';

export interface CurveProps {
  /** An unbroken stretch of at least two spots. */
  run: Spot[];
  frame: Frame;
  colorOf: (value: number) => string;
}

/** gifted-charts leaves this much above its plot. */
const HEADROOM = 10;
const SHADES = [0, 0.2, 0.4, 0.6, 0.8, 1];

/**
 * The line and its area. gifted-charts mishandles negative values and gaps, so it is given heights in
 * points above the plot's floor, and one chart for each unbroken stretch.
 */
export function Curve({ run, frame, colorOf }: CurveProps): ReactNode {
  const id = useId().replace(/\W/g, '');
  const { plotTop, plotBottom, min, max, width } = frame;
  const height = plotBottom - plotTop - HEADROOM;
  const [first, last] = [run[0]?.x ?? 0, run.at(-1)?.x ?? 0];
  const [top, bottom] = [frame.y(max) - plotTop, frame.y(min) - plotTop];

  const gradient = (name: string, end: number, opacity: (share: number) => number): ReactNode => (
    <LinearGradient id={name} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={top} y2={end}>
      {SHADES.map((share) => (
        <Stop
          key={share}
          offset={share}
          stopColor={colorOf(lerp(max, min, share))}
          stopOpacity={opacity(share)}
        />
      ))}
    </LinearGradient>
  );
  return (
    <View
      style={{ position: 'absolute', top: plotTop, width, height: plotBottom - plotTop, overflow: 'hidden' }}
    >
      <LineChart
        data={run.map(({ x, y }, index) => ({
          value: plotBottom - y,
          spacing: (run[index + 1]?.x ?? x) - x,
        }))}
        width={width}
        height={height}
        maxValue={height}
        initialSpacing={first}
        endSpacing={width - last}
        // The area is closed by this figure alone, whatever each point's own spacing.
        spacing={(last - first) / (run.length - 1)}
        yAxisExtraHeight={HEADROOM}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
        curved
        curvature={0.14}
        thickness={3.5}
        strokeLinecap="round"
        areaChart
        lineGradient
        lineGradientId={`line${id}`}
        lineGradientComponent={() => gradient(`line${id}`, bottom, () => 1)}
        areaGradientId={`area${id}`}
        areaGradientComponent={() =>
          gradient(`area${id}`, plotBottom - plotTop, (share) => lerp(0.38, 0.02, share))
        }
      />
    </View>
  );
}
