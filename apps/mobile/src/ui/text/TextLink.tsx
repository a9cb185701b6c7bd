import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { radius, space, TOUCH } from '../theme/tokens';
import { Text } from './Text';

/** Opens a web page outside the app. */
export function TextLink({ href, label }: { href: string; label: string }): ReactNode {
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
      : { onPress: () => void Linking.openURL(href) };
  return (
    <Touchable
      role="link"
      {...opening}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        maxWidth: '100%',
        minHeight: TOUCH,
        borderRadius: radius.sm,
      }}
    >
      <Text variant="label" color="accent" style={{ textDecorationLine: 'underline' }}>
        {label}
      </Text>
      <Icon name="external" size={14} color="accent" />
    </Touchable>
  );
}
