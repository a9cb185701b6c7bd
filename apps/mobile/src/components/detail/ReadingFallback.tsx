import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Reading } from '@/sync/hooks';
import { Card, Message, RetryCard, SkeletonCard } from '@/ui';

interface Props {
  /** One that is ready, but does not reach the present, counts as out of date. */
  reading: Reading<unknown>;
  title: string;
  /** Of the card that will take its place. */
  height: number;
}

/** Stands in for a card whose data is loading, failed to load or is too old to show. */
export function ReadingFallback({ reading, title, height }: Props): ReactNode {
  const { t } = useLingui();
  if (reading.status === 'loading' || reading.refreshing) return <SkeletonCard height={height} />;
  if (reading.status === 'failed') return <RetryCard title={title} onRetry={reading.retry} />;
  return (
    <Card title={title}>
      <Message
        compact
        mood="sleepy"
        title={t`Data out of date`}
        action={{ label: t`Retry`, onPress: reading.retry }}
      />
    </Card>
  );
}
