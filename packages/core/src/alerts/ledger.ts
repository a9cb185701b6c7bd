import * as v from 'valibot';
import type { Place } from '../device';
import { distanceKm, SAME_PLACE_KM } from '../geo';
import { type Alert, AlertSchema, highestOf } from './alert';
import { continues } from './identity';

const PlacedAlertSchema = v.object({ placeId: v.string(), alert: AlertSchema });
export type PlacedAlert = v.InferOutput<typeof PlacedAlertSchema>;

/** All that the device remembers of alerts. It is one document, so that every step is atomic. */
export const LedgerSchema = v.object({
  places: v.record(
    v.string(),
    v.object({ latitude: v.number(), longitude: v.number(), alerts: v.array(AlertSchema) }),
  ),
  /** A notification that is on its way, with the alerts that it settles. */
  outbox: v.nullable(v.object({ id: v.string(), settles: v.array(PlacedAlertSchema) })),
});
export type Ledger = v.InferOutput<typeof LedgerSchema>;

export const EMPTY_LEDGER: Ledger = { places: {}, outbox: null };

type Spot = Pick<Place, 'id' | 'latitude' | 'longitude'>;

/** A current location that has moved away starts afresh. */
export function alertsAt(ledger: Ledger, place: Spot): Alert[] {
  const entry = ledger.places[place.id];
  return entry && distanceKm(entry, place) < SAME_PLACE_KM ? entry.alerts : [];
}

export const withAlertsAt = (ledger: Ledger, { id, latitude, longitude }: Spot, alerts: Alert[]): Ledger => ({
  ...ledger,
  places: { ...ledger.places, [id]: { latitude, longitude, alerts } },
});

/** Forgets every place but these. */
export function keepPlaces({ places, outbox }: Ledger, kept: readonly Spot[]): Ledger {
  const isKept = (placeId: string): boolean => kept.some(({ id }) => id === placeId);
  return {
    places: Object.fromEntries(Object.entries(places).filter(([id]) => isKept(id))),
    outbox: outbox && { ...outbox, settles: outbox.settles.filter(({ placeId }) => isKept(placeId)) },
  };
}

/** Records that these were notified or dismissed at their severity, wherever a refresh has moved them since. */
export const markAlerts = (
  alerts: readonly Alert[],
  marked: readonly Alert[],
  mark: 'notified' | 'dismissed',
): Alert[] =>
  alerts.map((alert) => {
    const levels = marked.filter((other) => continues(alert, other)).map(({ severity }) => severity);
    return { ...alert, [mark]: highestOf([alert[mark], ...levels]) };
  });

/** Marks the outbox's alerts as notified, and empties it. */
export function settleOutbox({ places, outbox }: Ledger): Ledger {
  const entries = Object.entries(places).map(([id, entry]) => {
    const settled = (outbox?.settles ?? []).filter(({ placeId }) => placeId === id).map(({ alert }) => alert);
    return [id, { ...entry, alerts: markAlerts(entry.alerts, settled, 'notified') }] as const;
  });
  return { places: Object.fromEntries(entries), outbox: null };
}
