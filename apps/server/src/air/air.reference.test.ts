import { expect, it } from 'vitest';
import { setClock } from '../../test/clock';
import { inUnixTime, referenceJson } from '../../test/recordings';
import { scriptedApp } from '../../test/scriptedProvider';

it.each(referenceJson('recordings/open-meteo-air-quality'))('gives the hours of %s', async (_, recording) => {
  const body = inUnixTime(recording);
  const { time } = body.hourly;
  setClock(time[1] * 1000);
  const { json } = await scriptedApp(() => body);
  const { hours } = await json('/v1/air', { lat: body.latitude, lon: body.longitude });

  expect(hours.map((hour) => Date.parse(hour.time) / 1000)).toEqual(time.slice(1, 97));
  hours.forEach((hour, index) => {
    const at = (variable) => body.hourly[variable]?.[index + 1] ?? null;
    expect([hour.aqiEu, hour.aqiUs, hour.pm25, hour.pm10]).toEqual(
      ['european_aqi', 'us_aqi', 'pm2_5', 'pm10'].map(at),
    );
    expect([hour.o3, hour.no2, hour.so2, hour.co]).toEqual(
      ['ozone', 'nitrogen_dioxide', 'sulphur_dioxide', 'carbon_monoxide'].map(at),
    );
    for (const type of ['birch', 'alder', 'grass', 'ragweed', 'mugwort', 'olive'])
      expect(hour[type]).toBe(at(`${type}_pollen`));
  });
});
