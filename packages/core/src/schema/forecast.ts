import * as v from 'valibot';
import { CONDITION_CODES } from '../conditions';
import { FigureSchema, InstantSchema, listOf, LocalDateSchema, orNull } from './fields';
import { ZoneSchema } from './zone';

const ConditionSchema = orNull(v.picklist(CONDITION_CODES));

export const CurrentSchema = v.object({
  tempC: FigureSchema,
  feelsLikeC: FigureSchema,
  humidityPct: FigureSchema,
  pressureHpa: FigureSchema,
  uvIndex: FigureSchema,
  dewPointC: FigureSchema,
  cloudPct: FigureSchema,
  windMs: FigureSchema,
  windDirDeg: FigureSchema,
  conditionCode: ConditionSchema,
});
export type Current = v.InferOutput<typeof CurrentSchema>;

/** The sum, chance, gust and condition cover the hour that starts at `time`; the rest hold at that instant. */
export const HourSchema = v.object({
  time: InstantSchema,
  tempC: FigureSchema,
  precipMm: FigureSchema,
  precipProbPct: FigureSchema,
  windMs: FigureSchema,
  gustMs: FigureSchema,
  cloudPct: FigureSchema,
  uvIndex: FigureSchema,
  conditionCode: ConditionSchema,
  snow: v.optional(v.boolean(), false),
  humidityPct: FigureSchema,
  dewPointC: FigureSchema,
  pressureHpa: FigureSchema,
  windDirDeg: FigureSchema,
  snowDepthCm: FigureSchema,
  /**
   * Present where the source has only six-hour steps. The sum, chance, condition and extremes then cover this
   * many hours from `time`, and the next entry comes that much later.
   */
  spanHours: v.optional(v.number()),
  minC: v.optional(v.number()),
  maxC: v.optional(v.number()),
});
export type Hour = v.InferOutput<typeof HourSchema>;

export const DaySchema = v.object({
  date: LocalDateSchema,
  minC: FigureSchema,
  maxC: FigureSchema,
  precipMm: FigureSchema,
  precipProbMaxPct: FigureSchema,
  windMaxMs: FigureSchema,
  uvMax: FigureSchema,
  conditionCode: ConditionSchema,
  /** True when the day's earlier hours are unknown, so that its figures are for the rest of the day. */
  partial: v.optional(v.boolean(), false),
});
export type Day = v.InferOutput<typeof DaySchema>;

/** What falls in the quarter hour that starts at `time`. */
export const Minute15Schema = v.object({
  time: InstantSchema,
  precipMm: FigureSchema,
  snow: v.optional(v.boolean(), false),
});
export type Minute15 = v.InferOutput<typeof Minute15Schema>;

export const ForecastSchema = v.object({
  /** When the provider was asked. */
  fetchedAt: InstantSchema,
  expiresAt: orNull(InstantSchema),
  source: orNull(v.picklist(['open-meteo', 'met', 'sample'])),
  zone: orNull(ZoneSchema),
  elevationM: FigureSchema,
  nearestTown: orNull(v.string()),
  current: CurrentSchema,
  /** Up to 48 hours before the first of `hourly`. */
  pastHours: listOf(HourSchema),
  hourly: v.pipe(v.array(HourSchema), v.maxLength(240)),
  daily: listOf(DaySchema),
  nowcast: listOf(Minute15Schema),
});
export type Forecast = v.InferOutput<typeof ForecastSchema>;
