import type { Point } from '@weather/core/geo';
import { round } from '@weather/core/math';
import { type AirHour, POLLUTANTS } from '@weather/core/schema';
import { HOUR_MS } from '@weather/core/time';
import * as v from 'valibot';
import type { Cached } from '../../cache';
import type { Context } from '../../context';
import { askOpenMeteo } from './client';
import { hourlyRows, HourlySchema } from './hourlyRows';

const VARIABLES = {
  aqiEu: 'european_aqi',
  aqiUs: 'us_aqi',
  pm25: 'pm2_5',
  pm10: 'pm10',
  o3: 'ozone',
  no2: 'nitrogen_dioxide',
  so2: 'sulphur_dioxide',
  co: 'carbon_monoxide',
  birch: 'birch_pollen',
  alder: 'alder_pollen',
  grass: 'grass_pollen',
  ragweed: 'ragweed_pollen',
  mugwort: 'mugwort_pollen',
  olive: 'olive_pollen',
};

/** The models run once or twice a day. */
const KEEP_MS = { normal: 6 * HOUR_MS, short: 12 * HOUR_MS };

const ReplySchema = v.object({ hourly: HourlySchema });

function read({ hourly }: v.InferOutput<typeof ReplySchema>): AirHour[] {
  const hours = hourlyRows(hourly, VARIABLES);
  const tellsOfAir = (hour: AirHour): boolean =>
    (hour.aqiEu ?? hour.aqiUs) !== null || POLLUTANTS.some((pollutant) => hour[pollutant] !== null);
  if (!hours.some(tellsOfAir)) throw new Error('No air quality in the reply');
  return hours;
}

/** Air and pollen from midnight UTC, shared by every point in a cell of the model's 0.1° grid. */
export function cachedAirHours(context: Context, point: Point): Promise<Cached<AirHour[]>> {
  const [latitude, longitude] = [round(point.latitude, 1), round(point.longitude, 1)];
  const params = { latitude, longitude, hourly: Object.values(VARIABLES), forecast_days: 5 };
  return context.cache.get({
    key: `air:${latitude},${longitude}`,
    keepMs: KEEP_MS,
    load: () => askOpenMeteo(context, { product: 'air', params, schema: ReplySchema, read }),
  });
}
