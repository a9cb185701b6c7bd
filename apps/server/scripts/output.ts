import type { Point } from '@weather/core/geo';
import KDBush from 'kdbush';
import { writeFileSync } from 'node:fs';
import { PACKED_FOLDER } from '../src/packed';

export function writePacked(name: string, content: string | NodeJS.ArrayBufferView): void {
  writeFileSync(new URL(name, PACKED_FOLDER), content);
}

/** Read back by `readStrings`. */
export function writeStrings(name: string, strings: readonly string[]): void {
  const starts = new Uint32Array(strings.length + 1);
  let end = 0;
  strings.forEach((text, index) => (starts[index + 1] = end += Buffer.byteLength(text)));
  writePacked(`${name}.text`, strings.join(''));
  writePacked(`${name}.starts`, starts);
}

/** Read back by `readAtlas`. */
export function writeAtlas(name: string, entries: readonly Point[]): void {
  const tree = new KDBush(entries.length, 32, Float32Array);
  for (const { longitude, latitude } of entries) tree.add(longitude, latitude);
  writePacked(`${name}.tree`, new Uint8Array(tree.finish().data));
  writeStrings(
    name,
    entries.map((entry) => JSON.stringify(entry)),
  );
}
