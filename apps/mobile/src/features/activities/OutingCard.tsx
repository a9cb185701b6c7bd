import type { Outing } from '@weather/core/activities';
import type { Sport } from '@weather/core/device';
import type { WeatherNow } from '@weather/core/forecast';
import type { ReactNode } from 'react';
import { ScoreRing } from '@/components/activities/ScoreRing';
import { useVoice } from '@/sync/hooks';
import { Card, Row, Text } from '@/ui';
import { outingReason } from '@/wording/sportReasons';
import { OutingTimes } from './OutingTimes';
import { ScoreFigure } from './ScoreFigure';
import { StarButton } from './StarButton';

interface Props {
  sport: Sport;
  outing: Outing;
  weather: WeatherNow;
}

/** The reason, the score and the window. */
export function OutingCard({ sport, outing, weather }: Props): ReactNode {
  const voice = useVoice();
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="headline" tone={outing.danger ? 'severe' : undefined}>
          {outingReason(voice, outing)}
        </Text>
        <StarButton sport={sport} />
      </Row>
      <Row gap="lg">
        <ScoreRing sport={sport} score={outing.score} size={88} />
        <ScoreFigure score={outing.score} large />
      </Row>
      <OutingTimes outing={outing} weather={weather} large />
    </Card>
  );
}
