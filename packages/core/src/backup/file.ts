import * as v from 'valibot';
import { type Place, PlaceSchema, type Settings, SettingsSchema } from '../device';
import { toInstant } from '../time';

const FORMAT = 'weather-air-quality-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 1_000_000;

/** All that the user has set up. Weather is left out: it can be fetched again. */
export interface Backup {
  places: Place[];
  settings: Settings;
}

export type BackupProblem =
  | { cause: 'tooLarge' | 'encoding' | 'broken' | 'otherFile' | 'newerVersion' }
  | { cause: 'badValue'; path: string };

const HeaderSchema = v.object({ format: v.literal(FORMAT), version: v.pipe(v.number(), v.minValue(1)) });
const BackupSchema = v.object({ places: v.array(PlaceSchema), settings: SettingsSchema });

export const writeBackup = ({ places, settings }: Backup, now: number): string =>
  `${JSON.stringify({ format: FORMAT, version: BACKUP_VERSION, exportedAt: toInstant(now), places, settings }, null, 2)}\n`;

const TextSchema = v.pipe(v.string(), v.trim(), v.parseJson());

/** Reads a backup file, or says why it cannot. The text is asked for only if the size allows. */
export async function readBackup(file: {
  size: number;
  text: () => Promise<string>;
}): Promise<{ backup: Backup } | { problem: BackupProblem }> {
  if (file.size > MAX_BACKUP_BYTES) return { problem: { cause: 'tooLarge' } };
  const text = await file.text();

  // Trimming drops a byte order mark too.
  const json = v.safeParse(TextSchema, text);
  if (!json.success || !v.is(HeaderSchema, json.output)) {
    if (text.includes(FORMAT)) return { problem: { cause: 'broken' } };
    return { problem: { cause: text.includes([...FORMAT].join('\0')) ? 'encoding' : 'otherFile' } };
  }
  if (json.output.version > BACKUP_VERSION) return { problem: { cause: 'newerVersion' } };
  // Importing this would garble the names.
  if (text.includes('\ufffd')) return { problem: { cause: 'encoding' } };

  const parsed = v.safeParse(BackupSchema, json.output, { abortEarly: true });
  if (parsed.success) return { backup: parsed.output };
  return { problem: { cause: 'badValue', path: v.getDotPath(parsed.issues[0]) ?? '' } };
}
