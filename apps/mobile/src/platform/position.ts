import { coarsePoint, type Point } from '@weather/core/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;

export const mayLocate = (ask: boolean): Promise<boolean> =>
  (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync()).then(
    ({ granted }) => granted,
    () => false,
  );

/** Rounded to about a kilometre. Null when no fix comes in time. */
export const readPosition = (): Promise<Point | null> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(
        ({ coords }) => resolve(coarsePoint(coords)),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
