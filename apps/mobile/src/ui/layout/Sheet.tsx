import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { useReduceMotion } from '../motion/useReduceMotion';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { CONTENT_WIDTH, radius, space } from '../theme/tokens';
import { Direction, useIsRtl } from './Direction';
import { useIsWide } from './Columns';
import { Row } from './Stack';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SCRIM = '#14102a99';

/** A bottom sheet, or a dialog on a wide screen. */
export function Sheet({ visible, title, onClose, children }: Props): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  const animationType = useReduceMotion() ? 'none' : 'fade';
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: isWide ? 'center' : 'flex-end', paddingTop: insets.top + space.xl }}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM }]}
        />
        <Direction
          direction={direction}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide && { borderRadius: radius.lg, marginBottom: space.xl },
            { backgroundColor: colors.page },
          ]}
        >
          <Row justify="space-between" style={{ padding: space.lg }}>
            <Text variant="headline" heading={2} style={{ paddingStart: space.xs }}>
              {title}
            </Text>
            <IconButton icon="close" label={t`Close`} onPress={onClose} filled />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: space.xl + insets.bottom }]}
          >
            {children}
          </ScrollView>
        </Direction>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH.single,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
  content: { paddingHorizontal: space.lg, gap: space.lg },
});
