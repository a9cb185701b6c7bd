import { useLingui } from '@lingui/react/macro';
import type { Sport } from '@weather/core/device';
import type { Figure } from '@weather/core/math';
import type { ReactNode } from 'react';
import { useVoice } from '@/sync/hooks';
import { Card, Text } from '@/ui';
import { formatQuantity } from '@/wording/figures';

/** What the skiing and surfing scores cannot know. */
export function SafetyNote({ sport, elevationM }: { sport: Sport; elevationM: Figure }): ReactNode {
  const { t } = useLingui();
  const elevation = formatQuantity(useVoice(), 'elevation', elevationM);
  if (sport !== 'skiing' && sport !== 'surfing') return null;
  return (
    <Card title={t`Before you go`} icon="info" tone="info">
      {sport === 'surfing' ? (
        <Text>{t`Waves are forecast for the open water nearby. Rip currents and rocks are not assessed, so heed the flags and lifeguards.`}</Text>
      ) : (
        <>
          {elevationM !== null && (
            <Text>{t`This describes the weather at ${elevation} above sea level.`}</Text>
          )}
          <Text>{t`Snow changes fast with height, so save the resort itself as a place.`}</Text>
          <Text variant="strong">{t`Avalanche risk is not assessed. Check the local bulletin.`}</Text>
        </>
      )}
    </Card>
  );
}
