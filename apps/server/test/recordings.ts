import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The JSON files in a folder of the reference data, as [name, content] pairs. */
export function referenceJson(folder) {
  const path = join(process.env.REFERENCE_DATA, 'data', folder);
  return readdirSync(path)
    .filter((file) => !file.endsWith('.headers.json'))
    .map((file) => [file.replace('.json', ''), JSON.parse(readFileSync(join(path, file), 'utf8'))]);
}

/** An Open-Meteo recording as the server asks for it: with times in UTC seconds. */
export function inUnixTime(body) {
  const time = body.hourly.time.map((stamp) =>
    typeof stamp === 'number' ? stamp : Date.parse(`${stamp}Z`) / 1000 - body.utc_offset_seconds,
  );
  return { ...body, hourly: { ...body.hourly, time } };
}
