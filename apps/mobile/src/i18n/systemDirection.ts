import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { Direction } from './languages';

/** Sets the direction of the system's own views for the next start. True if they now run the other way. */
export function requestDirection(direction: Direction): boolean {
  const rightToLeft = direction === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  return I18nManager.isRTL !== rightToLeft;
}

export const reloadForDirection = (): Promise<void> => reloadAppAsync('The writing direction changed');
