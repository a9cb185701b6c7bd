import { TOP_SCORE } from '@weather/core/activities';
import type { ReactNode } from 'react';
import { scoreTone } from '@/components/activities/scoreTone';
import { useVoice } from '@/sync/hooks';
import { Row, Text } from '@/ui';
import { formatNumber } from '@/wording/figures';
import { gradeName, spokenScore } from '@/wording/sports';

/** "8/10 Great" */
export function ScoreFigure({ score, large }: { score: number; large?: boolean }): ReactNode {
  const voice = useVoice();
  return (
    <Row
      wrap
      align="baseline"
      accessible
      role="img"
      aria-label={spokenScore(voice, score)}
      style={{ rowGap: 0, flexShrink: 1 }}
    >
      <Text variant={large ? 'display' : 'figure'} style={{ writingDirection: 'ltr' }}>
        {formatNumber(voice, score)}
        <Text variant={large ? 'headline' : 'caption'} color="inkSoft">
          {`/${formatNumber(voice, TOP_SCORE)}`}
        </Text>
      </Text>
      <Text variant={large ? 'headline' : 'strong'} tone={scoreTone(score)}>
        {gradeName(voice, score)}
      </Text>
    </Row>
  );
}
