import { useLingui } from '@lingui/react/macro';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { useIsRtl } from '../layout/Direction';
import { Row, Stack } from '../layout/Stack';
import { Text, useTypeStyle } from '../text/Text';
import { useTheme } from '../theme/theme';
import { radius, space, TOUCH } from '../theme/tokens';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** The label is still spoken. */
  hideLabel?: boolean;
  clearable?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, icon, hideLabel, clearable, ...input }: Props): ReactNode {
  const { t } = useLingui();
  const { colors, tones } = useTheme();
  // A line height pushes a field's text off centre on iOS.
  const type = { ...useTypeStyle('body'), lineHeight: undefined };
  const textAlign = useIsRtl() ? 'right' : 'left';
  const [isFocused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  const restingBorder = isFocused ? colors.accent : colors.line;
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" color="inkSoft">
          {label}
        </Text>
      )}
      <Row
        style={{
          paddingStart: space.lg,
          paddingEnd: space.xs,
          borderRadius: radius.lg,
          borderWidth: 2,
          borderColor: error ? tones.severe.ink : restingBorder,
          backgroundColor: colors.card,
        }}
      >
        {icon && <Icon name={icon} size={20} color="inkSoft" />}
        <TextInput
          aria-label={label}
          {...{ 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined }}
          allowFontScaling={false}
          placeholderTextColor={colors.inkSoft}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // The border round the whole field shows the focus.
          style={[
            type,
            { flex: 1, minWidth: 0, minHeight: TOUCH + space.xs, color: colors.ink, textAlign },
            { outlineStyle: 'solid', outlineWidth: 0 },
          ]}
          {...input}
        />
        {clearable && input.value !== '' && (
          <IconButton
            icon="close"
            label={t({ message: 'Clear', context: 'Button that empties a text field' })}
            onPress={() => input.onChangeText('')}
          />
        )}
      </Row>
      {note && (
        <Text id={noteId} variant="caption" color="inkSoft" {...(error && { tone: 'severe', role: 'alert' })}>
          {note}
        </Text>
      )}
    </Stack>
  );
}
