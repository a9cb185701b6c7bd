import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '../feedback/haptics';
import { ROW_STYLE, RowContent, type RowContentProps } from './ListRow';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface Props extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, ...content }: Props): ReactNode {
  const toggle = (): void => {
    haptics.tick();
    onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      style={ROW_STYLE}
    >
      <RowContent {...content} />
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Toggle on={value} />
      </View>
    </Touchable>
  );
}
