import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Card } from '../layout/Card';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';

/** The shape of something that has not loaded yet. */
export function Skeleton({ height, width }: { height: number; width?: DimensionValue }): ReactNode {
  return <View style={{ height, width, borderRadius: radius.md, backgroundColor: useTheme().colors.well }} />;
}

export function SkeletonCard({ height }: { height: number }): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`}>
      <Card style={{ height }}>
        <Skeleton height={space.lg} width="40%" />
        <Skeleton height={Math.max(0, height - 3 * space.lg - space.md)} />
      </Card>
    </View>
  );
}
