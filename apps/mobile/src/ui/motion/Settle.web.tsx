import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { space } from '../theme/tokens';
import { SETTLE } from './movements';
import type { SettleProps } from './Settle';
import { useMotion } from './useMotion';

export function Settle({ order = 0, children }: SettleProps): ReactNode {
  const card = useRef<HTMLDivElement>(null);
  const [duration] = useState(useMotion() ? SETTLE.durationMs + order * SETTLE.staggerMs : 0);
  useLayoutEffect(() => {
    if (duration > 0)
      card.current?.animate(
        { transform: [`translateY(${SETTLE.rise}px)`, 'none'] },
        { duration, easing: 'ease-out' },
      );
  }, [duration]);
  return (
    <div ref={card} style={{ display: 'flex', flexDirection: 'column', gap: space.lg }}>
      {children}
    </div>
  );
}
