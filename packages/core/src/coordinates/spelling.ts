// The zero of each script's digits: Arabic, Persian and Devanagari.
const ZEROS = [0x660, 0x6f0, 0x966];

const asciiDigit = (digit: string): string => {
  const code = digit.charCodeAt(0);
  return String(Math.min(...ZEROS.map((zero) => code - zero).filter((value) => value >= 0)));
};

/** Evens out the digits, marks and spaces that keyboards, maps and encyclopaedias use. */
export const plainSpelling = (text: string): string =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, asciiDigit)
    .replace(/٫/g, '.')
    .replace(/[،、]/g, ', ')
    .replace(/[−–—]/g, '-')
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
