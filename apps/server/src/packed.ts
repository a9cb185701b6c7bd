import { readFileSync } from 'node:fs';

/** Made by scripts/pack.ts. This file and the server's bundle both sit one folder below it. */
export const PACKED_FOLDER = new URL('../packed/', import.meta.url);

function readPacked(name: string): Buffer<ArrayBuffer> {
  try {
    return readFileSync(new URL(name, PACKED_FOLDER));
  } catch (cause) {
    throw new Error(`Cannot read the packed ${name}. Run: npx tsx apps/server/scripts/pack.ts`, { cause });
  }
}

export function readBytes(name: string): ArrayBuffer {
  const { buffer, byteOffset, length } = readPacked(name);
  // Node reads small files into a shared pool.
  return length === buffer.byteLength ? buffer : buffer.slice(byteOffset, byteOffset + length);
}

export const readJson = <Value>(name: string): Value => JSON.parse(readPacked(name).toString()) as Value;

/** Strings kept as bytes outside the heap, and decoded one at a time. */
export interface Strings {
  length: number;
  at(index: number): string;
}

export function readStrings(name: string): Strings {
  const text = readPacked(`${name}.text`);
  const starts = new Uint32Array(readBytes(`${name}.starts`));
  return {
    length: starts.length - 1,
    at: (index) => text.toString('utf8', starts[index], starts[index + 1]),
  };
}

/** Loads on first use. */
export function lazy<Value>(load: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= load());
}
