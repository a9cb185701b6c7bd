import type { ReactNode } from 'react';
import { Icon, type IconName } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import type { Tone } from '../theme/tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { tones } = useTheme();
  // The outer row keeps it as wide as its text, in a column too.
  return (
    <Row style={{ flexShrink: 1, maxWidth: '100%' }}>
      <Row
        gap="xs"
        style={{
          flexShrink: 1,
          paddingHorizontal: space.md - space.xxs,
          paddingVertical: space.xs - 1,
          borderRadius: radius.md,
          backgroundColor: tones[tone].soft,
        }}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
