import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme/theme';

/** The picture of a switch. Its row takes the taps. */
export function Toggle({ on }: { on: boolean }): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Switch value={on} thumbColor="#ffffff" trackColor={{ true: colors.accent, false: tones.neutral.fill }} />
  );
}
