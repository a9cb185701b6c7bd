import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { type Reading, useNow, useVoice } from '@/sync/hooks';
import { Icon, radius, Row, space, Text, TOUCH, Touchable, useTheme } from '@/ui';
import { spoken } from '@/wording/periods';
import { formatUpdated } from '@/wording/times';

interface Props {
  reading: Reading<unknown>;
  isBusy: boolean;
  onPress: () => void;
}

/** The data's age, and the way to refresh without a gesture. It lies on the scene's hills. */
export function UpdatedButton({ reading: { updatedAt, failure }, isBusy, onPress }: Props): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const now = useNow();
  const { colors } = useTheme();
  if (updatedAt === null) return null;

  const updated = formatUpdated(voice, updatedAt, now);
  const isOffline = failure === 'offline';
  return (
    <Touchable
      label={spoken(updated, isOffline && t`You're offline`, t`Refresh`)}
      aria-busy={isBusy}
      onPress={onPress}
      style={{
        alignSelf: 'flex-start',
        justifyContent: 'center',
        maxWidth: '100%',
        minHeight: TOUCH,
        marginTop: -TOUCH,
        marginBottom: -space.md,
        borderRadius: radius.pill,
      }}
    >
      <Row
        gap="xs"
        style={{
          paddingHorizontal: space.md,
          paddingVertical: space.xs,
          borderRadius: radius.md,
          backgroundColor: colors.card,
        }}
      >
        <Icon name={isOffline ? 'offline' : 'refresh'} size={14} color="accent" />
        <Text variant="caption" color="inkSoft">
          {isBusy ? t`Updating…` : updated}
        </Text>
      </Row>
    </Touchable>
  );
}
