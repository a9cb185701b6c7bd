import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { create } from 'zustand';
import type { ToastRequest } from './Toaster';

const useMessages = create<{ spoken: string; request?: ToastRequest }>(() => ({ spoken: '' }));

/** Lets the first screen load before the toaster, which must be here before the connection is lost. */
const LOAD_AFTER_MS = 1500;

/** Has a screen reader say something that has no focus. A repeat differs by a space, so that it is said. */
export const announce = (text: string): void =>
  useMessages.setState(({ spoken }) => ({ spoken: spoken === text ? `${text}\u00a0` : text }));

/** The toaster is a live region of its own. */
export const toast = (title: string, preset: ToastRequest['preset'] = 'none'): void =>
  useMessages.setState({ request: { title, preset } });

export function ToastHost(): ReactNode {
  const { spoken, request } = useMessages();
  const [Toaster, setToaster] = useState<ComponentType<{ request?: ToastRequest }>>();
  useEffect(() => {
    const load = (): void => {
      // A failed load is tried again with the next toast.
      import('./Toaster').then((loaded) => setToaster(() => loaded.Toaster), console.warn);
    };
    const timer = setTimeout(load, request ? 0 : LOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [request]);
  return (
    <>
      <div aria-live="polite" style={{ position: 'fixed', clipPath: 'inset(50%)', pointerEvents: 'none' }}>
        {spoken}
      </div>
      {Toaster && <Toaster request={request} />}
    </>
  );
}
