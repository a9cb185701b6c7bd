import { readFileSync } from 'node:fs';

export const readReference = (path) => readFileSync(`${process.env.REFERENCE_DATA}/data/${path}`, 'utf8');

/** A published table's rows, without its header. No field is quoted. */
export const rowsOf = (name) =>
  readReference(`truth/${name}`)
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));
