import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { HOLD_MS, type ScrubberProps } from './scrubbing';

/** A tap reads one point, and a hold scrubs. A plain swipe is left to the pager. */
export function Scrubber({ summary, reading, onPoint, onStep, onLeave }: ScrubberProps): ReactNode {
  const hold = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x }) => onPoint(x))
    .onUpdate(({ x }) => onPoint(x))
    .onEnd(onLeave);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => {
      onPoint(x);
      onLeave();
    });
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(hold, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuetext={reading}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
