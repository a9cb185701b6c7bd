/** Letters that Unicode does not split into a base and an accent, and ones that people type for each other. */
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ə: 'a',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and apostrophes. Indic marks are letters. */
const SILENT = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|['’‘`ʻʼʿʾ]/g;

const SHORT_WORDS: Record<string, string> = { st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' };

/** Text as it is compared: lower case, no accents or punctuation, single spaces, and "St" spelled out. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/(?<=^| )(st|ste|ft|mt)(?= )/g, (word) => SHORT_WORDS[word] ?? word);
