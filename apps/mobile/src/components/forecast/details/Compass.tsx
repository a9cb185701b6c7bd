import type { Figure } from '@weather/core/math';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/ui';
import { pointAt, Shape } from './Shape';

const TICKS_DEG = Array.from({ length: 11 }, (_, index) => (index + 1) * 30);

/** North is up and marked in red. The arrow flies with the wind, so a northerly points south. */
export function Compass({ fromDeg }: { fromDeg: Figure }): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Shape>
      <Circle r={45} fill={colors.well} stroke={colors.line} strokeWidth={2.5} />
      {TICKS_DEG.map((bearing) => {
        const { x, y } = pointAt(bearing, 36);
        const isMain = bearing % 90 === 0;
        return (
          <Circle
            key={bearing}
            cx={x}
            cy={y}
            r={isMain ? 2.6 : 1.5}
            fill={colors.inkSoft}
            opacity={isMain ? 1 : 0.5}
          />
        );
      })}
      <Path
        d="M0-41L4-33H-4Z"
        fill={tones.severe.fill}
        stroke={tones.severe.fill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {fromDeg !== null && (
        <Path
          testID="wind-arrow"
          d="M0 24L-14-19L0-11L14-19Z"
          transform={`rotate(${fromDeg})`}
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      )}
    </Shape>
  );
}
