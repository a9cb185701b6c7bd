import * as v from 'valibot';
import { FigureSchema, InstantSchema, orNull } from './fields';

export const POLLUTANTS = ['pm25', 'pm10', 'o3', 'no2', 'so2', 'co'] as const;
export type Pollutant = (typeof POLLUTANTS)[number];

export const POLLEN_TYPES = ['birch', 'alder', 'grass', 'ragweed', 'mugwort', 'olive'] as const;
export type PollenType = (typeof POLLEN_TYPES)[number];

/** Pollutants are in µg/m³ and pollen in grains/m³. */
export const AirHourSchema = v.object({
  time: InstantSchema,
  aqiEu: FigureSchema,
  aqiUs: FigureSchema,
  ...v.entriesFromList([...POLLUTANTS, ...POLLEN_TYPES], FigureSchema),
});
export type AirHour = v.InferOutput<typeof AirHourSchema>;

export const AirSchema = v.object({
  fetchedAt: InstantSchema,
  source: orNull(v.picklist(['open-meteo', 'sample'])),
  hours: v.array(AirHourSchema),
});
export type Air = v.InferOutput<typeof AirSchema>;
