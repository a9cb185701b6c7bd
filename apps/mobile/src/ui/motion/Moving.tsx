import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { type Movement, type MovementName, MOVEMENTS, styleValue } from './movements';
import { useMotion } from './useMotion';

export interface MovingProps {
  movement: MovementName;
  /** The side of the square that it fills. */
  size: number;
  children: ReactNode;
}

/** A layer of a drawing that loops on the UI thread. While motion is off it is a plain view. */
export function Moving({ movement, size, children }: MovingProps): ReactNode {
  if (!useMotion()) return <View style={StyleSheet.absoluteFill}>{children}</View>;

  const { durationMs, at, values, steady }: Movement = MOVEMENTS[movement];
  const durations = at.map((share, step) => (share - (at[step - 1] ?? 0)) * durationMs);
  const tracks = Object.entries(values).map(([property, steps]) => ({
    property,
    steps: steps.map((value, step) => ({
      value: styleValue(property, value, size),
      duration: durations[step],
      // A step without its own type is a spring, whatever the transition says.
      type: 'timing' as const,
    })),
  }));
  return (
    <MotiView
      from={Object.fromEntries(tracks.map(({ property, steps }) => [property, steps[0]?.value]))}
      animate={Object.fromEntries(tracks.map(({ property, steps }) => [property, steps]))}
      transition={{
        type: 'timing',
        loop: true,
        repeatReverse: false,
        easing: steady ? Easing.linear : Easing.inOut(Easing.sin),
      }}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </MotiView>
  );
}
