import { type ReactNode, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { InGridContext } from './Grid';
import { Row } from './Stack';

interface Props {
  title?: string;
  icon?: IconName;
  /** Stands at the end of the title's line. */
  trailing?: ReactNode;
  tone?: Tone;
  /** Makes the whole card one button. */
  onPress?: () => void;
  /** What a screen reader says for a card that is a button. */
  label?: string;
  /** Leaves the padding to the rows inside. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card(props: Props): ReactNode {
  const { title, icon, trailing, tone, onPress, label, flush, style, children } = props;
  const { colors, tones, dark } = useTheme();
  const surface: ViewStyle = {
    flexGrow: useContext(InGridContext) ? 1 : 0,
    backgroundColor: tone ? tones[tone].soft : colors.card,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    padding: flush ? space.sm : space.lg,
    gap: flush ? 0 : space.md,
    boxShadow: dark ? undefined : `0 2px 0 ${colors.accent}0f`,
  };
  const heading = title !== undefined && (
    <Row style={flush && { padding: space.sm }}>
      {icon && <Icon name={icon} size={18} color="accent" tone={tone} />}
      <Row wrap justify="space-between" style={{ flex: 1 }}>
        <Text variant="label" color="inkSoft" tone={tone} heading={onPress ? undefined : 2}>
          {title}
        </Text>
        {trailing}
      </Row>
      {onPress && <Icon name="forward" size={16} color="inkSoft" tone={tone} />}
    </Row>
  );
  const content = (
    <InGridContext value={false}>
      {heading}
      {children}
    </InGridContext>
  );
  return onPress ? (
    <Touchable onPress={onPress} label={label} style={[surface, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[surface, style]}>{content}</View>
  );
}
