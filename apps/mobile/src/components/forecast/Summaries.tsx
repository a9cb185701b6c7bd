import type { Place } from '@weather/core/device';
import type { ReactNode } from 'react';
import { ActivitiesSummaryCard } from '@/components/activities/ActivitiesSummaryCard';
import { AirSummaryCard } from '@/components/air/AirSummaryCard';
import { SkySummaryCard } from '@/components/sky/SkySummaryCard';

export function Summaries({ place }: { place: Place }): ReactNode {
  return (
    <>
      <AirSummaryCard place={place} />
      <SkySummaryCard place={place} />
      <ActivitiesSummaryCard place={place} />
    </>
  );
}
