import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import { moonPhase, nextSunEvent, sunDay } from '@weather/core/sky';
import { tideNow } from '@weather/core/tide';
import { localDate } from '@weather/core/time';
import type { ReactNode } from 'react';
import { useNow, useTide, useVoice, useZone } from '@/sync/hooks';
import { moonPhaseName } from '@/wording/moon';
import { sunVerdict } from '@/wording/sun';
import { tideSummary } from '@/wording/tide';
import { SummaryCard } from '../detail/SummaryCard';
import { MoonPicture } from './MoonPicture';

const MOON_SIZE = 72;

/** Home's card for Sky & Tide. The sun and moon need no network, so it never waits for the tide. */
export function SkySummaryCard({ place }: { place: Place }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const zone = useZone(place);
  const now = useNow();
  const tide = useTide(place).data;
  const water = tide && tideNow(tide, now);
  const sun = sunVerdict(
    voice,
    sunDay(place, zone, localDate(zone, now)),
    nextSunEvent(place, now),
    zone,
    now,
  );
  const moon = moonPhase(zone, now);
  return (
    <SummaryCard
      title={t`Sky & Tide`}
      icon="sunset"
      href={`/place/${place.id}/sky`}
      picture={<MoonPicture phase={moon} latitude={place.latitude} size={MOON_SIZE} />}
      verdict={sun.headline}
      details={[
        sun.detail,
        water && tideSummary(voice, water, !tide.station, zone, now),
        moonPhaseName(voice, moon),
      ]}
    />
  );
}
