import { useLingui } from '@lingui/react/macro';
import { pollenVerdict } from '@weather/core/air';
import type { ReactNode } from 'react';
import { POLLEN_TONES } from '@/components/air/tones';
import type { AirReport } from '@/components/air/useAirReport';
import { useVoice } from '@/sync/hooks';
import { Badge, Card, Row, Text } from '@/ui';
import { pollenLevelName, pollenName, pollenVerdictText } from '@/wording/pollen';

/** Today's level of each chosen allergen. It draws nothing until one is chosen. */
export function MyAllergensCard({ pollen }: AirReport): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const allergens = pollen?.filter(({ mine }) => mine) ?? [];
  if (allergens.length === 0) return null;
  const verdict = pollenVerdict(allergens);
  return (
    <Card title={t`My allergens`} icon="starFilled">
      {verdict && <Text variant="headline">{pollenVerdictText(voice, verdict)}</Text>}
      <Row wrap>
        {allergens.map(({ type, today }) => {
          const name = pollenName(voice, type);
          const value = today ? pollenLevelName(voice, today.level) : t`No data`;
          const label = t({ message: `${name}: ${value}`, comment: 'A label and its value' });
          return <Badge key={type} label={label} tone={POLLEN_TONES[today?.level ?? 'none']} />;
        })}
      </Row>
    </Card>
  );
}
