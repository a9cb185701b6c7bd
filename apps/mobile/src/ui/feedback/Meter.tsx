import { clamp, type Figure } from '@weather/core/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import type { Tone } from '../theme/tones';

/** A bar filled from 0 to 1. It is a picture: the figure beside it is what is spoken. */
export function Meter({ value, tone = 'info' }: { value: Figure; tone?: Tone }): ReactNode {
  const { colors, tones } = useTheme();
  const bar = { height: space.sm, borderRadius: radius.pill };
  return (
    <View aria-hidden style={[bar, { alignSelf: 'stretch', backgroundColor: colors.well }]}>
      {value !== null && value > 0 && (
        <View
          style={[
            bar,
            { width: `${clamp(value, 0, 1) * 100}%`, minWidth: space.sm, backgroundColor: tones[tone].fill },
          ]}
        />
      )}
    </View>
  );
}
