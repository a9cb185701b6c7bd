import { zoneFromName } from '@weather/core/time';
import { NOW } from './clock';

export function testPlace({ name = 'Testville', timezone = 'UTC', ...changes } = {}) {
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    customName: null,
    latitude: 50,
    longitude: 0,
    country: '',
    region: null,
    timezone,
    zone: zoneFromName(timezone, NOW),
    isCurrent: false,
    sortOrder: 0,
    alertsOn: true,
    isWidget: false,
    createdAt: '2026-01-01T00:00:00Z',
    ...changes,
  };
}

export const BERGEN = testPlace({
  name: 'Bergen',
  latitude: 60.39,
  longitude: 5.32,
  country: 'Norway',
  region: 'Vestland',
  timezone: 'Europe/Oslo',
});

export const BERLIN = testPlace({
  name: 'Berlin',
  latitude: 52.52,
  longitude: 13.41,
  country: 'Germany',
  region: 'Berlin',
  timezone: 'Europe/Berlin',
});

export const manyPlaces = (count) =>
  Array.from({ length: count }, (_, index) => testPlace({ name: `Town ${index + 1}`, latitude: 30 + index }));
