import type { ReactNode } from 'react';
import { haptics } from '../feedback/haptics';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { space, TOUCH } from '../theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
}

/** One of several things that can each be on or off. */
export function Chip({ label, selected, onPress, icon }: Props): ReactNode {
  const { colors } = useTheme();
  const color = selected ? 'onAccent' : 'ink';
  const toggle = (): void => {
    haptics.tick();
    onPress();
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      onPress={toggle}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        maxWidth: '100%',
        minHeight: TOUCH,
        paddingHorizontal: space.lg,
        borderRadius: TOUCH / 2,
        backgroundColor: selected ? colors.accent : colors.well,
      }}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
