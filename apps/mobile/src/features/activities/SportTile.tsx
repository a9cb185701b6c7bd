import type { SportOutlook } from '@weather/core/activities';
import type { WeatherNow } from '@weather/core/forecast';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OutingTimes } from './OutingTimes';
import { ScoreRing } from '@/components/activities/ScoreRing';
import { useVoice } from '@/sync/hooks';
import { Card, space, Stack, Text } from '@/ui';
import { reasonFor } from '@/wording/sportReasons';
import { sportName } from '@/wording/sports';
import { ScoreFigure } from './ScoreFigure';
import { StarButton } from './StarButton';

interface Props {
  outlook: SportOutlook;
  weather: WeatherNow;
  onPress: () => void;
}

export function SportTile({ outlook, weather, onPress }: Props): ReactNode {
  const voice = useVoice();
  const { sport, next } = outlook;
  return (
    <View testID={`sport-${sport}`} style={{ flexGrow: 1 }}>
      <Card onPress={onPress}>
        <ScoreRing sport={sport} score={next?.score ?? null} size={56} />
        <Stack gap="xxs" style={{ flexGrow: 1 }}>
          <Text variant="strong">{sportName(voice, sport)}</Text>
          {next && <ScoreFigure score={next.score} />}
          <Text variant="caption" color="inkSoft" tone={next?.danger ? 'severe' : undefined}>
            {reasonFor(voice, outlook)}
          </Text>
        </Stack>
        {next && <OutingTimes outing={next} weather={weather} />}
      </Card>
      {/* Beside the card, since a button cannot hold another. */}
      <View style={{ position: 'absolute', top: space.sm, end: space.sm }}>
        <StarButton sport={sport} />
      </View>
    </View>
  );
}
