import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import type { ReactNode } from 'react';
import { DetailScreen } from '@/components/detail/DetailScreen';
import { useNow, useZone } from '@/sync/hooks';
import { Columns, Settle } from '@/ui';
import { MoonCard } from './MoonCard';
import { SunCard } from './SunCard';
import { TideSection } from './TideSection';

export function SkyScreen({ place }: { place: Place }): ReactNode {
  const { t } = useLingui();
  const here = { place, zone: useZone(place), now: useNow() };
  return (
    <DetailScreen place={place} title={t`Sky & Tide`}>
      <Columns
        start={
          <>
            <Settle order={0}>
              <SunCard {...here} />
            </Settle>
            <Settle order={1}>
              <MoonCard {...here} />
            </Settle>
          </>
        }
        end={<TideSection {...here} />}
      />
    </DetailScreen>
  );
}
