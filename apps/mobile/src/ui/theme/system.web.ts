import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useFrontSky } from './frontSky';
import type { SystemLook } from './systemLook';
import { themeFor } from './theme';

const DEFAULT_ROOT_FONT_PX = 16;

const readTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_PX;

/** No event tells of a new root font size, so this watches a box that is one rem wide. */
function watchTextScale(onChange: () => void): () => void {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position:fixed;width:1rem;visibility:hidden';
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

export const useSystemTextScale = (): number => useSyncExternalStore(watchTextScale, readTextScale);

/** Makes the page, its scrollbars and the browser's bar follow the app's theme and language. */
export function useSystemLook({ dark, language, direction }: SystemLook): void {
  useLayoutEffect(() => {
    const root = document.documentElement;
    root.lang = language;
    root.dir = direction;
    root.style.colorScheme = dark ? 'dark' : 'light';
    const tint = (): void => {
      const { page } = themeFor(useFrontSky.getState().sky, dark).colors;
      document.body.style.backgroundColor = page;
      document.querySelector('meta[name=theme-color]')?.setAttribute('content', page);
    };
    tint();
    return useFrontSky.subscribe(tint);
  }, [dark, language, direction]);
}
