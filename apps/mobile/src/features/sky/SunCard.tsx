import { useLingui } from '@lingui/react/macro';
import { daylightChangeMs, nextSunEvent, sunDay } from '@weather/core/sky';
import { localDate } from '@weather/core/time';
import type { ReactNode } from 'react';
import { Fact, FactRow } from '@/components/detail/Fact';
import { useVoice } from '@/sync/hooks';
import { Card, Divider, Grid, Stack, Text } from '@/ui';
import { daylightChangeText, formatSkyTime, lightTimes, sunVerdict } from '@/wording/sun';
import { formatDuration } from '@/wording/times';
import type { Here } from './here';
import { SunArc } from './SunArc';

export function SunCard({ place, zone, now }: Here): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const today = localDate(zone, now);
  const day = sunDay(place, zone, today);
  const { headline, detail } = sunVerdict(voice, day, nextSunEvent(place, now), zone, now);
  const clock = (ms: number | null): string => formatSkyTime(voice, zone, ms);
  const light = lightTimes(voice, day, zone);
  return (
    <Card title={t({ message: 'Sun', context: 'the star, not Sunday' })} icon="sun">
      <Stack gap="xxs">
        <Text variant="headline">{headline}</Text>
        {detail && <Text color="inkSoft">{detail}</Text>}
      </Stack>
      <SunArc place={place} now={now} day={day} />
      {!day.polar && (
        <Grid minWidth={100}>
          <Fact label={t`Sunrise`} value={clock(day.sunrise)} />
          <Fact label={t`Sunset`} value={clock(day.sunset)} />
        </Grid>
      )}
      <Fact
        label={t`Daylight`}
        value={formatDuration(voice, day.daylightMs)}
        note={daylightChangeText(voice, daylightChangeMs(place, zone, today))}
      />
      {light.length > 0 && (
        <Stack>
          <Divider />
          {light.map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </Stack>
      )}
    </Card>
  );
}
