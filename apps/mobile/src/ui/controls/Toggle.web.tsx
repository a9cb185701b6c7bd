import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';

/** Drawn here, since react-native-web's switch would put a second control inside the row. */
export function Toggle({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  const knob = on ? 22 : 16;
  return (
    <View
      style={{
        width: 50,
        height: 30,
        paddingHorizontal: on ? 2 : 5,
        justifyContent: 'center',
        alignItems: on ? 'flex-end' : 'flex-start',
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: on ? colors.accent : colors.inkSoft,
        backgroundColor: on ? colors.accent : colors.well,
      }}
    >
      <View
        style={{
          width: knob,
          height: knob,
          borderRadius: radius.pill,
          backgroundColor: on ? colors.onAccent : colors.inkSoft,
        }}
      />
    </View>
  );
}
