import { useLingui } from '@lingui/react/macro';
import { bestDay, type Outing, TOP_SCORE } from '@weather/core/activities';
import type { WeatherNow } from '@weather/core/forecast';
import { localDate } from '@weather/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { scoreTone } from '@/components/activities/scoreTone';
import { useVoice } from '@/sync/hooks';
import { Card, radius, Row, space, Stack, Text, Touchable, useTheme } from '@/ui';
import { formatNumber } from '@/wording/figures';
import { spokenScore } from '@/wording/sports';
import { formatDayName, formatWeekday } from '@/wording/times';

const BAR = { width: 14, height: 64 };

interface Props {
  week: Outing[];
  weather: WeatherNow;
  shown: Outing;
  onShow: (date: string) => void;
}

/** Each day's best score as a bar. Choosing a day shows its window, factors and chart. */
export function WeekCard({ week, weather, shown, onShow }: Props): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { colors, tones } = useTheme();
  const today = localDate(weather.zone, weather.now);
  const best = bestDay(week);
  const day = best ? formatDayName(voice, best.date, today) : '';
  return (
    <Card title={t`This week`} icon="calendar">
      <Text variant="strong">{best ? t`Best day: ${day}` : t`No good day this week`}</Text>
      <Row wrap role="radiogroup" aria-label={t`Day to show`} style={{ gap: 0, marginHorizontal: -space.sm }}>
        {week.map(({ date, score }) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === shown.date}
            label={`${formatDayName(voice, date, today)}, ${spokenScore(voice, score)}`}
            onPress={() => onShow(date)}
            style={{
              flexGrow: 1,
              minWidth: 38,
              paddingVertical: space.sm,
              borderRadius: radius.md,
              borderWidth: 2,
              borderColor: date === shown.date ? colors.accent : 'transparent',
            }}
          >
            <Stack gap="xs" align="center">
              <Text variant="strong">{formatNumber(voice, score)}</Text>
              <Stack
                justify="flex-end"
                style={[BAR, { borderRadius: radius.pill, backgroundColor: colors.well }]}
              >
                <View
                  style={{
                    height: (BAR.height * score) / TOP_SCORE,
                    borderRadius: radius.pill,
                    backgroundColor: tones[scoreTone(score)].fill,
                  }}
                />
              </Stack>
              <Text variant="caption" color="inkSoft">
                {formatWeekday(voice, date, 'short')}
              </Text>
            </Stack>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}
