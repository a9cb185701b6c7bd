import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Nothing moves until the system has answered. */
let isReduced = true;

function watch(onChange: () => void): () => void {
  const update = (value: boolean): void => {
    isReduced = value;
    onChange();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

export const useReduceMotion = (): boolean => useSyncExternalStore(watch, () => isReduced);
