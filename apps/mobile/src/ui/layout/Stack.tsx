import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { type Space, space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap = 'sm', align, justify, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, style]} {...rest} />;
}

export function Row({ wrap, align = 'center', style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return <Stack align={align} style={[{ flexDirection: 'row', flexWrap }, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
