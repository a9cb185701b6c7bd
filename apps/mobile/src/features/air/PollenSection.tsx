import { useLingui } from '@lingui/react/macro';
import { pollenVerdict } from '@weather/core/air';
import { localDate } from '@weather/core/time';
import { type ReactNode, useState } from 'react';
import { AllergenPicker } from '@/components/air/AllergenPicker';
import type { AirReport } from '@/components/air/useAirReport';
import { useVoice } from '@/sync/hooks';
import { Button, Card, Grid, Message, Sheet, Stack } from '@/ui';
import { pollenVerdictText } from '@/wording/pollen';
import { PollenCard } from './PollenCard';
import { SectionTitle } from './SectionTitle';

export function PollenSection({ pollen, zone, now }: AirReport): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const [choosing, setChoosing] = useState(false);
  if (!pollen) {
    return (
      <Card title={t`Pollen`} icon="pollen">
        <Message
          compact
          mood="puzzled"
          title={t`Pollen not available for this region`}
          body={t`The pollen forecast covers Europe.`}
        />
      </Card>
    );
  }
  const verdict = pollenVerdict(pollen);
  return (
    <Stack gap="md">
      <SectionTitle
        title={t`Pollen`}
        note={verdict && !verdict.personal ? pollenVerdictText(voice, verdict) : null}
      />
      <Grid>
        {pollen.map((forecast) => (
          <PollenCard key={forecast.type} forecast={forecast} date={localDate(zone, now)} />
        ))}
      </Grid>
      <Button kind="secondary" icon="star" label={t`Choose my allergens`} onPress={() => setChoosing(true)} />
      <Sheet visible={choosing} title={t`My allergens`} onClose={() => setChoosing(false)}>
        <AllergenPicker />
      </Sheet>
    </Stack>
  );
}
