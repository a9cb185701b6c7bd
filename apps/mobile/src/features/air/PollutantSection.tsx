import { useLingui } from '@lingui/react/macro';
import { aqiPosition, aqiReading, pollutantIndex } from '@weather/core/air';
import type { AqiScale } from '@weather/core/device';
import type { Figure } from '@weather/core/math';
import { type Pollutant, POLLUTANTS } from '@weather/core/schema';
import type { ReactNode } from 'react';
import { bandTone } from '@/components/air/tones';
import type { AirReport } from '@/components/air/useAirReport';
import { useVoice } from '@/sync/hooks';
import { Card, Grid, Meter, Row, Stack, Text } from '@/ui';
import { aqiBandName } from '@/wording/air';
import { formatNumber } from '@/wording/figures';
import { POLLUTANT_SYMBOLS, pollutantName } from '@/wording/pollutants';
import { SectionTitle } from './SectionTitle';

/** A tenth of a microgram only matters in small amounts. */
const WHOLE_FROM_UG_M3 = 100;

function PollutantCard({
  pollutant,
  ugM3,
  scale,
}: {
  pollutant: Pollutant;
  ugM3: Figure;
  scale: AqiScale;
}): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const reading = aqiReading(pollutantIndex(pollutant, ugM3, scale), scale);
  const tone = reading ? bandTone(reading.band, scale) : 'neutral';
  const unrated = ugM3 === null ? t`No data` : t`Not in this index`;
  return (
    <Card>
      <Stack gap="xs" accessible style={{ flexGrow: 1 }}>
        <Text variant="strong">{POLLUTANT_SYMBOLS[pollutant]}</Text>
        <Text variant="caption" color="inkSoft" style={{ flexGrow: 1 }}>
          {pollutantName(voice, pollutant)}
        </Text>
        <Row wrap gap="xs" align="baseline" style={{ rowGap: 0 }}>
          <Text variant="title">{formatNumber(voice, ugM3, (ugM3 ?? 0) < WHOLE_FROM_UG_M3 ? 1 : 0)}</Text>
          <Text variant="caption" color="inkSoft">
            {t({ message: 'µg/m³', context: 'unit: micrograms per cubic metre' })}
          </Text>
        </Row>
        <Meter value={reading && aqiPosition(reading.index, scale)} tone={tone} />
        <Text variant="label" tone={tone}>
          {reading ? aqiBandName(voice, reading.band, scale) : unrated}
        </Text>
      </Stack>
    </Card>
  );
}

export function PollutantSection({ air, scale }: AirReport): ReactNode {
  const { t } = useLingui();
  return (
    <Stack gap="md">
      <SectionTitle title={t`Pollutants this hour`} />
      <Grid>
        {POLLUTANTS.map((pollutant) => (
          <PollutantCard key={pollutant} pollutant={pollutant} ugM3={air.hour[pollutant]} scale={scale} />
        ))}
      </Grid>
    </Stack>
  );
}
