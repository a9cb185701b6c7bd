import { type ConditionCode, isConditionCode, traitsOf } from '@weather/core/conditions';
import type { Point } from '@weather/core/geo';
import { FigureSchema, type Hour, InstantSchema } from '@weather/core/schema';
import * as v from 'valibot';
import type { Cached } from '../../cache';
import type { Context } from '../../context';
import { type ModelRun, usableHours, withEarlierHours } from '../../modelRun';
import { cachedFromMet } from './client';
import { uvUnderCloud } from './cloudyUv';

const LONG_STEP_HOURS = 6;

const PeriodSchema = v.optional(
  v.object({
    summary: v.optional(v.object({ symbol_code: v.string() })),
    details: v.optional(
      v.object(
        v.entriesFromList(
          [
            'precipitation_amount',
            'probability_of_precipitation',
            'air_temperature_min',
            'air_temperature_max',
          ],
          FigureSchema,
        ),
      ),
      {},
    ),
  }),
);

const InstantDetailsSchema = v.object(
  v.entriesFromList(
    [
      'air_temperature',
      'air_pressure_at_sea_level',
      'relative_humidity',
      'dew_point_temperature',
      'cloud_area_fraction',
      'wind_speed',
      'wind_speed_of_gust',
      'wind_from_direction',
      'ultraviolet_index_clear_sky',
    ],
    FigureSchema,
  ),
);

const EntrySchema = v.object({
  time: InstantSchema,
  data: v.object({
    instant: v.optional(v.object({ details: v.optional(InstantDetailsSchema, {}) }), {}),
    next_1_hours: PeriodSchema,
    next_6_hours: PeriodSchema,
  }),
});

const BodySchema = v.object({
  geometry: v.object({ coordinates: v.array(v.number()) }),
  properties: v.object({ timeseries: v.array(EntrySchema) }),
});

/** Drops the time of day, and the doubled "s" of `lightssleet…` and `lightssnow…`. */
function conditionOf(symbol = ''): ConditionCode | null {
  const code = symbol.trim().replace(/_.*/, '').replace('lightss', 'lights');
  return isConditionCode(code) ? code : null;
}

/** The periods overlap, so each entry gives only its shortest. The last entry has none, and is left out. */
function readEntry({ time, data }: v.InferOutput<typeof EntrySchema>): Hour[] {
  const period = data.next_1_hours ?? data.next_6_hours;
  if (!period) return [];
  const instant = data.instant.details;
  const { ultraviolet_index_clear_sky: clearSkyUv, cloud_area_fraction: cloudPct } = instant;
  const conditionCode = conditionOf(period.summary?.symbol_code);
  const hour: Hour = {
    time,
    tempC: instant.air_temperature,
    precipMm: period.details.precipitation_amount,
    precipProbPct: period.details.probability_of_precipitation,
    windMs: instant.wind_speed,
    gustMs: instant.wind_speed_of_gust,
    cloudPct,
    uvIndex: clearSkyUv === null || cloudPct === null ? null : uvUnderCloud(clearSkyUv, cloudPct),
    conditionCode,
    snow: traitsOf(conditionCode).falls === 'snow',
    humidityPct: instant.relative_humidity,
    dewPointC: instant.dew_point_temperature,
    pressureHpa: instant.air_pressure_at_sea_level,
    windDirDeg: instant.wind_from_direction,
    snowDepthCm: null,
  };
  if (data.next_1_hours) return [hour];
  const { air_temperature_min: minC, air_temperature_max: maxC } = period.details;
  return [{ ...hour, spanHours: LONG_STEP_HOURS, minC: minC ?? undefined, maxC: maxC ?? undefined }];
}

/** MET's replies start at the current hour, so the hours before it are carried over from its last one. */
export function metForecast(point: Point, context: Context): Promise<Cached<ModelRun>> {
  return cachedFromMet(context, {
    product: 'forecast',
    point,
    schema: BodySchema,
    read: ({ geometry, properties }, previous: ModelRun | undefined): ModelRun => {
      const hours = usableHours(properties.timeseries.flatMap(readEntry), context.now);
      const run = { elevationM: geometry.coordinates[2] ?? null, hours, quarters: [] };
      return withEarlierHours(run, previous, context.now);
    },
  });
}
