import { toDomesticDigits, toSearchableDigits } from './phone-number';
import type { Region } from './routers/region';

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Folds case, accents and apostrophes: `GROSS` finds `Groß`, and `muller's` finds `Müller’s`. */
export function foldText(text: string): string {
  // Lists fold thousands of names, and most of them do not need the slow `normalize`.
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[‘’]/g, "'");
}

/** What a search compares, computed once for each list item. */
export interface SearchKey {
  text: string;
  digits: string;
}

export function createSearchKey(
  text: string,
  numbers: string[] = [],
  region: Region = {},
): SearchKey {
  // `Müller` is also typed as `Mueller`.
  const transliterated = text.replace(/[äöü]/gi, '$&e');
  return {
    text: foldText(transliterated === text ? text : `${text} ${transliterated}`),
    digits: numbers.map(number => toSearchableDigits(number, region)).join(' '),
  };
}

/** Matches keys that contain every word of `query`, or its digits. A blank query matches all. */
export function createSearchMatcher(
  query: string,
  region: Region = {},
): (key: SearchKey) => boolean {
  const words = foldText(query).split(/[\s,]+/);
  const digits = /^[\d\s+()/.*#-]+$/.test(query) ? toDomesticDigits(query, region) : '';
  return key =>
    (digits !== '' && key.digits.includes(digits)) || words.every(word => key.text.includes(word));
}
