import { conditionNow } from '@weather/core/advice';
import type { ConditionCode } from '@weather/core/conditions';
import type { Place } from '@weather/core/device';
import { isDaylight, sunAltitudeDeg } from '@weather/core/sky';
import type { ReactNode } from 'react';
import { useNow, useWeather } from '@/sync/hooks';
import { type Sky, skyFor, SkyProvider } from '@/ui';

export interface PlaceLook {
  /** Null until there is a forecast. */
  condition: ConditionCode | null;
  isDay: boolean;
  sky: Sky;
}

/** A place's character and tint now. */
export function usePlaceLook(place: Place): PlaceLook {
  const { data } = useWeather(place);
  const now = useNow();
  const condition = data && conditionNow(data);
  return { condition, isDay: isDaylight(place, now), sky: skyFor(condition, sunAltitudeDeg(place, now)) };
}

/** Tints a screen with its place's sky. */
export function PlaceSky({ place, children }: { place: Place; children: ReactNode }): ReactNode {
  return <SkyProvider sky={usePlaceLook(place).sky}>{children}</SkyProvider>;
}
