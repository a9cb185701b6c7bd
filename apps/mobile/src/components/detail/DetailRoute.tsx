import type { Place } from '@weather/core/device';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlace } from '@/sync/hooks';

/** Finds the place that a `place/[id]/…` route names. A stale link lands on Home. */
export function DetailRoute({ children }: { children: (place: Place) => ReactNode }): ReactNode {
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  return place ? children(place) : <Redirect href="/" />;
}
