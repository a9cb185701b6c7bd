import { useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { VisibleContext } from './MotionGate';
import { useReduceMotion } from './useReduceMotion';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Whether things may move: only on the visible page, in the foreground, and without "reduce motion". */
export function useMotion(): boolean {
  const isVisible = useContext(VisibleContext);
  const isReduced = useReduceMotion();
  return useSyncExternalStore(watchAppState, isInForeground) && isVisible && !isReduced;
}
