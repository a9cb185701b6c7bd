import { MotiView } from 'moti';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { space } from '../theme/tokens';
import { SETTLE } from './movements';
import { useMotion } from './useMotion';

export interface SettleProps {
  /** Its place among the cards that appear together. */
  order?: number;
  children: ReactNode;
}

/** Lets a card come to rest as it first appears. It is readable throughout. */
export function Settle({ order = 0, children }: SettleProps): ReactNode {
  const [settles] = useState(useMotion());
  if (!settles) return <View style={{ gap: space.lg }}>{children}</View>;
  return (
    <MotiView
      from={{ translateY: SETTLE.rise }}
      animate={{ translateY: 0 }}
      transition={{ type: 'timing', duration: SETTLE.durationMs + order * SETTLE.staggerMs }}
      style={{ gap: space.lg }}
    >
      {children}
    </MotiView>
  );
}
