import { useLingui } from '@lingui/react/macro';
import { POLLEN_LEVELS, type PollenForecast } from '@weather/core/air';
import type { ReactNode } from 'react';
import { POLLEN_TONES } from '@/components/air/tones';
import { useVoice } from '@/sync/hooks';
import { Card, Icon, Meter, Row, Stack, Text } from '@/ui';
import { formatNumber } from '@/wording/figures';
import { pollenLevelName, pollenName } from '@/wording/pollen';
import { formatDayName } from '@/wording/times';

/** One type's level today and on the days ahead. */
export function PollenCard({ forecast, date }: { forecast: PollenForecast; date: string }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { type, mine, today, ahead } = forecast;
  const tone = POLLEN_TONES[today?.level ?? 'none'];
  const grains = formatNumber(voice, today?.peak ?? null, 1);
  return (
    <Card>
      <Stack gap="xs" accessible style={{ flexGrow: 1 }}>
        <Row justify="space-between">
          <Text variant="strong" heading={3}>
            {pollenName(voice, type)}
          </Text>
          {mine && <Icon name="starFilled" size={18} color="accent" />}
        </Row>
        <Text variant="headline" tone={tone}>
          {today ? pollenLevelName(voice, today.level) : t`No data`}
        </Text>
        <Meter value={today && POLLEN_LEVELS.indexOf(today.level) / (POLLEN_LEVELS.length - 1)} tone={tone} />
        {today && (
          <Text variant="caption" color="inkSoft">
            {t({ message: `${grains} grains/m³`, comment: 'Pollen grains per cubic metre, as a unit' })}
          </Text>
        )}
      </Stack>
      <Stack gap="xxs">
        {ahead.map((day) => (
          <Row key={day.date} wrap justify="space-between" accessible style={{ rowGap: 0 }}>
            <Text variant="caption" color="inkSoft">
              {formatDayName(voice, day.date, date, 'short')}
            </Text>
            <Text variant="label" tone={POLLEN_TONES[day.level]}>
              {pollenLevelName(voice, day.level)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
