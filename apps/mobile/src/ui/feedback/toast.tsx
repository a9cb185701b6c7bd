import { toast as showToast } from 'burnt';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_SECONDS = 4;

/** Has a screen reader say something that has no focus. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);

export function toast(title: string, preset: 'done' | 'error' | 'none' = 'none'): void {
  showToast({ title, preset, duration: TOAST_SECONDS });
  announce(title);
}

/** Phones draw toasts themselves. */
export const ToastHost = (): ReactNode => null;
