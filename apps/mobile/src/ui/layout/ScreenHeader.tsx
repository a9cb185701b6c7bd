import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { useTextScale } from '../text/typeContext';
import { space, TOUCH } from '../theme/tokens';
import { Row } from './Stack';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  back?: boolean;
  actions?: ReactNode;
}

const TITLE_MIN_WIDTH = 130;

/** A screen opened by a link has nothing behind it. */
const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function ScreenHeader({ title, subtitle, back, actions }: HeaderProps): ReactNode {
  const { t } = useLingui();
  const flexBasis = TITLE_MIN_WIDTH * useTextScale() ** 2;
  return (
    <Row wrap gap="md" style={{ minHeight: TOUCH }}>
      {back && <IconButton icon="back" label={t`Back`} onPress={goBack} filled />}
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis, paddingStart: back ? 0 : space.xs }}>
        {title !== undefined && (
          <Text variant={back ? 'headline' : 'title'} heading={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="inkSoft">
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}
