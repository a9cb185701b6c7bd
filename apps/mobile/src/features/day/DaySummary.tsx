import { useLingui } from '@lingui/react/macro';
import { decideDay } from '@weather/core/advice';
import type { Day } from '@weather/core/schema';
import type { ReactNode } from 'react';
import type { PlaceWeather } from '@/components/forecast/placeWeather';
import { useAirOutlook } from '@/components/forecast/useAirOutlook';
import { useVoice } from '@/sync/hooks';
import { Badge, Card, Character, Row, Stack, Text } from '@/ui';
import { conditionName } from '@/wording/conditions';
import { decisionLine } from '@/wording/decision';
import { formatTemp } from '@/wording/figures';
import { highAndLow, spoken } from '@/wording/periods';

export function DaySummary({ place, weather, day }: PlaceWeather & { day: Day }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const decision = decideDay(weather, day.date, useAirOutlook(place));
  const condition = conditionName(voice, day.conditionCode);
  const low = formatTemp(voice, day.minC);
  return (
    <Card>
      <Text variant="headline">{decisionLine(voice, decision, weather.zone)}</Text>
      <Row
        wrap
        justify="space-between"
        accessible
        role="img"
        aria-label={spoken(condition, highAndLow(voice, day.maxC, day.minC))}
      >
        <Stack gap="xxs" style={{ flexShrink: 1 }}>
          <Text variant="display">{formatTemp(voice, day.maxC)}</Text>
          <Text variant="strong">{condition}</Text>
          <Text color="inkSoft">{t({ message: `Low ${low}`, comment: "The day's lowest temperature" })}</Text>
        </Stack>
        <Character condition={day.conditionCode} isDay size={120} />
      </Row>
      {day.partial && <Badge label={t`Rest of the day`} icon="clock" />}
    </Card>
  );
}
