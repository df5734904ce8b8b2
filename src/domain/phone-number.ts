import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
  type PhoneNumberType,
} from 'libphonenumber-js/max';
import type { Region } from './routers/region';

// Emergency and service numbers (110, 144, 999, 1450, 116117) and router codes have no area code.
const SUBSCRIBER_NUMBER = /^(?!11|1\d{2,3}$|9\d\d$)[1-9]\d{2,8}$/;

// Numbers copied from contact apps and web pages hold typographic dashes and direction marks.
const TYPED_NUMBER = /^(?!.*\d.*\+)[\d\s+*#()/.\u200e-\u2015\u202a-\u202e-]+$/;

const CALLING_CODES = new Set<string | undefined>(
  getCountries().map(country => getCountryCallingCode(country)),
);

/** Keeps only what is dialled: digits, `*`, `#` and a leading `+`. */
export function stripFormatting(text: string): string {
  return text
    .replace(/(\d)\s*\(0\)/, '$1')
    .replace(/[^\d*#+]/g, '')
    .replace(/(?!^)\+/g, '');
}

/** Reads a typed or pasted number. Returns undefined when `text` is something else. */
export function parseTypedNumber(text: string): string | undefined {
  const input = text.replace(/^\s*tel:/i, '');
  const number = stripFormatting(input);
  return TYPED_NUMBER.test(input) && /^\+?(?=.*\d)[\d*#]{2,32}$/.test(number) ? number : undefined;
}

function addAreaCode(number: string, { areaCode = '' }: Region): string {
  return SUBSCRIBER_NUMBER.test(number) ? areaCode + number : number;
}

/** Returns undefined for short codes, router codes and numbers whose country is unknown. */
export function parsePhoneNumber(text: string, region: Region): PhoneNumber | undefined {
  const number = addAreaCode(stripFormatting(text), region).replace(/^00/, '+');
  // The library throws for an unassigned calling code, and the router accepts any.
  const defaultCallingCode = CALLING_CODES.has(region.countryCode) ? region.countryCode : undefined;
  return /^[+0]\d+$/.test(number)
    ? parsePhoneNumberFromString(number, { defaultCallingCode })
    : undefined;
}

/** In these countries, a domestic number is a 0 followed by its digits after the calling code. */
const DOMESTIC_NUMBER_BY_CALLING_CODE: Record<string, RegExp> = {
  41: /^(?:\+41|0041|0)([1-9]\d{8})$/,
  43: /^(?:\+43|0043|0)([1-9]\d{6,10})$/,
  49: /^(?:\+49|0049|0)([1-9]\d{6,10})$/,
};

/** The usual numbers need no parser, which would take seconds for a large phone book on Hermes. */
function convertToE164(text: string, region: Region): string | undefined {
  const pattern = DOMESTIC_NUMBER_BY_CALLING_CODE[region.countryCode ?? ''];
  const match = pattern?.exec(addAreaCode(stripFormatting(text), region));
  return match ? `+${region.countryCode}${match[1]}` : parsePhoneNumber(text, region)?.number;
}

// Parsing is slow on Hermes, and lists compare the same numbers again and again.
const normalizedNumbersByRegion = new WeakMap<Region, Map<string, string>>();

/** Returns one value for all spellings of a number: E.164 where possible, else the dialled digits. */
export function normalizePhoneNumber(text: string, region: Region): string {
  const cache = normalizedNumbersByRegion.get(region) ?? new Map<string, string>();
  const number = cache.get(text) ?? convertToE164(text, region) ?? stripFormatting(text);
  normalizedNumbersByRegion.set(region, cache.set(text, number));
  return number;
}

export function formatPhoneNumber(text: string, region: Region): string {
  const number = parsePhoneNumber(text, region);
  if (!number?.isValid()) {
    return text;
  }
  return number.countryCallingCode === region.countryCode
    ? number.formatNational()
    : number.formatInternational();
}

type LineType = 'landline' | 'mobile' | 'tollFree' | 'sharedCost' | 'premiumRate';

const LINE_TYPES: Partial<Record<PhoneNumberType, LineType>> = {
  FIXED_LINE: 'landline',
  MOBILE: 'mobile',
  TOLL_FREE: 'tollFree',
  SHARED_COST: 'sharedCost',
  PREMIUM_RATE: 'premiumRate',
};

export function getLineType(text: string, region: Region): LineType | undefined {
  const type = parsePhoneNumber(text, region)?.getType();
  return type && LINE_TYPES[type];
}

/** Rewrites a number or a part of one as it is dialled at home, for substring search. */
export function toDomesticDigits(text: string, { countryCode }: Region): string {
  const digits = stripFormatting(text).replace('+', '00');
  const homePrefix = `00${countryCode}`;
  return digits.startsWith(homePrefix) ? `0${digits.slice(homePrefix.length)}` : digits;
}

/** The digits of a stored number that a search looks in. */
export function toSearchableDigits(number: string, region: Region): string {
  return addAreaCode(toDomesticDigits(number, region), region);
}
