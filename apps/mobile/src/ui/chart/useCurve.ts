import type { ComponentType } from 'react';
import { Curve, type CurveProps } from './Curve';

/** The component that draws curves. A phone has it from the start. */
export const useCurve = (): ComponentType<CurveProps> | null => Curve;
