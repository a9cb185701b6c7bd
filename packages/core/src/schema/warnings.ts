import * as v from 'valibot';
import { InstantSchema, listOf, orNull } from './fields';

export const HAZARD_KINDS = [
  'heavyRain',
  'snow',
  'wind',
  'heat',
  'cold',
  'uv',
  'airQuality',
  'thunder',
  'ice',
] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

/** The Common Alerting Protocol's severities, mildest first. */
export const WARNING_LEVELS = ['minor', 'moderate', 'severe', 'extreme'] as const;
export type WarningLevel = (typeof WARNING_LEVELS)[number];

/** An official warning, in the issuer's own words. */
export const WarningSchema = v.object({
  id: v.string(),
  /** The earlier messages that this one updates. */
  replaces: listOf(v.string()),
  issuer: v.string(),
  /** The issuer's name for the event, which stays the same through updates. */
  event: v.string(),
  /** The forecast hazard that it matches, if any. */
  hazard: orNull(v.picklist(HAZARD_KINDS)),
  level: v.picklist(WARNING_LEVELS),
  title: v.string(),
  area: orNull(v.string()),
  description: orNull(v.string()),
  instruction: orNull(v.string()),
  startsAt: InstantSchema,
  endsAt: orNull(InstantSchema),
});
export type Warning = v.InferOutput<typeof WarningSchema>;

export const WarningsSchema = v.object({
  fetchedAt: InstantSchema,
  /** Null where no issuer covers the point, which is not the same as having no warnings. */
  source: orNull(v.picklist(['met', 'nws', 'sample'])),
  warnings: v.array(WarningSchema),
});
export type Warnings = v.InferOutput<typeof WarningsSchema>;
