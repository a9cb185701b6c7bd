import { LRUCache } from 'lru-cache';

const translators = new LRUCache<string, Intl.DisplayNames>({
  max: 50,
  memoMethod: (language) => new Intl.DisplayNames([language, 'en'], { type: 'region' }),
});

/** A country's everyday name in a language, or in English where the runtime lacks that language. */
export const countryName = (countryCode: string, language: string): string =>
  translators.memo(language).of(countryCode) ?? countryCode;
