import { useLingui } from '@lingui/react/macro';
import { SPORTS } from '@weather/core/device';
import type { ReactNode } from 'react';
import { useSettings, useVoice } from '@/sync/hooks';
import { Chip, Row } from '@/ui';
import { sportName } from '@/wording/sports';
import { toggleSport } from './toggleSport';

/** Chooses the sports that come first in Activities and lead its card on Home. */
export function SportPicker(): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { sports } = useSettings();
  return (
    <Row wrap role="group" aria-label={t`My sports`}>
      {SPORTS.map((sport) => (
        <Chip
          key={sport}
          icon={sport}
          label={sportName(voice, sport)}
          selected={sports.includes(sport)}
          onPress={() => toggleSport(sport)}
        />
      ))}
    </Row>
  );
}
