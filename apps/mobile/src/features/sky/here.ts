import type { Place } from '@weather/core/device';
import type { Zone } from '@weather/core/schema';

/** The place and moment that every card of the screen describes. */
export interface Here {
  place: Place;
  zone: Zone;
  now: number;
}
