import { type Sport, SPORTS } from '@weather/core/device';
import { changeSettings } from '@/sync/settings';

/** Adds a sport to the user's own, or takes it out. */
export const toggleSport = (sport: Sport): void =>
  void changeSettings(({ sports }) => ({
    sports: SPORTS.filter((each) => sports.includes(each) !== (each === sport)),
  }));
