import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme/theme';
import { radius, TOUCH } from '../theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress?: () => void;
  /** Makes it a toggle. */
  selected?: boolean;
  disabled?: boolean;
  /** Sets it on a disc. */
  filled?: boolean;
}

export function IconButton({ icon, selected, filled, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...rest}
      {...{ [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected }}
      style={{
        width: TOUCH,
        height: TOUCH,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: filled ? `${colors.accent}1f` : 'transparent',
      }}
    >
      <Icon name={icon} color={selected ? 'accent' : 'ink'} />
    </Touchable>
  );
}
