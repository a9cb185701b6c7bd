import type { AlertChoices, Place } from '../device';
import { type Gauge, severityOf, worstFirst } from '../hazards';
import { type Alert, type ForecastAlert, isActive, isOfficial, rankOf } from './alert';
import type { AlertSettings } from './review';

/** Whether a place has forecast alerts and notifications. */
export const isWatched = (place: Pick<Place, 'alertsOn'>, settings: AlertSettings): boolean =>
  settings.alertsMaster && place.alertsOn;

/** A choice holds at once, even for an alert that no fresh forecast has come to withdraw. */
function isChosen({ kind, peak }: ForecastAlert, { off, thresholds, frost, pollen }: AlertChoices): boolean {
  if (kind === 'frost') return frost;
  if (kind === 'pollen') return pollen.some((type) => type === peak?.gauge);
  return !off.includes(kind) && (!peak || severityOf(peak.gauge as Gauge, peak.value, thresholds) !== null);
}

export const officialFirst = (a: Alert, b: Alert): number => Number(isOfficial(b)) - Number(isOfficial(a));

export const gravestFirst = (a: Alert, b: Alert): number =>
  rankOf(b.severity) - rankOf(a.severity) ||
  officialFirst(a, b) ||
  (isOfficial(a) || isOfficial(b) ? a.from - b.from : worstFirst(a, b));

/** A place's active alerts, official warnings first. No switch hides an official warning from the screen. */
export const standingAlerts = (
  alerts: readonly Alert[],
  place: Pick<Place, 'alertsOn'>,
  settings: AlertSettings,
  now: number,
): Alert[] =>
  alerts
    .filter((alert) => isActive(alert, now))
    .filter(
      (alert) => isOfficial(alert) || (isWatched(place, settings) && isChosen(alert, settings.alertChoices)),
    )
    .sort((a, b) => officialFirst(a, b) || gravestFirst(a, b));
