import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';
import type { CurveProps } from './Curve';

const useLoaded = create<{ Curve: ComponentType<CurveProps> | null }>(() => ({ Curve: null }));

/** Null until gifted-charts has loaded. If that fails the rest of the chart stands, and the next one tries again. */
export function useCurve(): ComponentType<CurveProps> | null {
  useEffect(() => {
    import('./Curve').then(({ Curve }) => useLoaded.setState({ Curve }), console.warn);
  }, []);
  return useLoaded(({ Curve }) => Curve);
}
