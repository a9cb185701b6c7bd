import type { ReactNode } from 'react';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';
import type { InkProps } from '../theme/ink';
import { useTheme } from '../theme/theme';
import { radius, space, TOUCH } from '../theme/tokens';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'secondary' | 'plain' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  kind?: Kind;
  disabled?: boolean;
}

const INKS: Record<Kind, InkProps> = {
  primary: { color: 'onAccent' },
  secondary: { color: 'accent' },
  plain: { color: 'accent' },
  danger: { tone: 'severe' },
};

export function Button({ label, onPress, icon, kind = 'primary', disabled }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const backgroundColor = {
    primary: colors.accent,
    secondary: colors.well,
    plain: 'transparent',
    danger: tones.severe.soft,
  }[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        maxWidth: '100%',
        minHeight: TOUCH + space.xs,
        paddingVertical: space.sm,
        paddingHorizontal: kind === 'plain' ? space.md : space.xl,
        borderRadius: radius.lg,
        borderWidth: 1.5,
        borderColor: kind === 'secondary' ? colors.line : 'transparent',
        backgroundColor,
      }}
    >
      {icon && <Icon name={icon} size={20} {...INKS[kind]} />}
      <Text variant="strong" align="center" {...INKS[kind]}>
        {label}
      </Text>
    </Touchable>
  );
}
