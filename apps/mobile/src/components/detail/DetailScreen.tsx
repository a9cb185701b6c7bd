import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import type { ReactNode } from 'react';
import { useVoice } from '@/sync/hooks';
import { IconButton, Screen } from '@/ui';
import { placeName } from '@/wording/places';
import { PlaceSky } from '../forecast/PlaceSky';
import { useRefresh } from '../forecast/useRefresh';

interface Props {
  place: Place;
  title: string;
  children: ReactNode;
}

/** The frame of a screen about one place, in the tint of its sky. */
export function DetailScreen({ place, title, children }: Props): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { refresh, refreshing } = useRefresh(place);
  return (
    <PlaceSky place={place}>
      <Screen
        back
        wide
        title={title}
        subtitle={placeName(voice, place)}
        onRefresh={refresh}
        refreshing={refreshing}
        actions={<IconButton icon="refresh" label={t`Refresh`} onPress={refresh} disabled={refreshing} />}
      >
        {children}
      </Screen>
    </PlaceSky>
  );
}
