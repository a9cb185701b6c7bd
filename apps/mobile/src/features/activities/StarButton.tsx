import { useLingui } from '@lingui/react/macro';
import type { Sport } from '@weather/core/device';
import type { ReactNode } from 'react';
import { toggleSport } from '@/components/activities/toggleSport';
import { useSettings, useVoice } from '@/sync/hooks';
import { haptics, IconButton } from '@/ui';
import { sportName } from '@/wording/sports';

export function StarButton({ sport }: { sport: Sport }): ReactNode {
  const { t } = useLingui();
  const name = sportName(useVoice(), sport);
  const isMine = useSettings().sports.includes(sport);
  const toggle = (): void => {
    haptics.tick();
    toggleSport(sport);
  };
  return (
    <IconButton
      icon={isMine ? 'starFilled' : 'star'}
      label={t({ message: `My sports: ${name}`, comment: 'The spoken name of the star beside a sport' })}
      selected={isMine}
      onPress={toggle}
    />
  );
}
