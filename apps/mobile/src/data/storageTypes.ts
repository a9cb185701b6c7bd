/** Texts by key. Null deletes the key. */
export type Batch = Record<string, string | null>;

export interface Storage {
  get: (key: string) => Promise<string | null>;
  /** Reads `keys` and writes the batch made from them in one transaction: all of it or none. */
  write: (keys: string[], change: (stored: Batch) => Batch) => Promise<void>;
}
