import { type ReactNode, useEffect, useRef } from 'react';
import { type Movement, MOVEMENTS, styleValue } from './movements';
import type { MovingProps } from './Moving';
import { useMotion } from './useMotion';

function keyframes({ at, values, steady }: Movement, size: number): Keyframe[] {
  const { opacity, ...transforms } = values;
  return at.map((offset, step) => ({
    offset,
    easing: steady ? 'linear' : 'ease-in-out',
    opacity: opacity?.[step] ?? 1,
    transform:
      Object.entries(transforms)
        .map(([property, steps]) => {
          const unit = property.startsWith('translate') ? 'px' : '';
          return `${property}(${styleValue(property, steps[step] ?? 0, size)}${unit})`;
        })
        .join(' ') || 'none',
  }));
}

/** The browser's compositor plays the loop: moti would run it in JavaScript here, after a large download. */
export function Moving({ movement, size, children }: MovingProps): ReactNode {
  const layer = useRef<HTMLDivElement>(null);
  const mayMove = useMotion();
  useEffect(() => {
    if (!mayMove) return;
    const loop = MOVEMENTS[movement];
    const animation = layer.current?.animate(keyframes(loop, size), {
      duration: loop.durationMs,
      iterations: Infinity,
    });
    return () => animation?.cancel();
  }, [mayMove, movement, size]);
  return (
    <div ref={layer} style={{ position: 'absolute', inset: 0 }}>
      {children}
    </div>
  );
}
