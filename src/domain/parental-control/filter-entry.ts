import { toASCII, toUnicode } from 'punycode/punycode.js';
import { z } from 'zod';
import { AppError } from '../errors';
import { createParsedField } from '../form-fields';
import { parseHostAddress } from '../routers/host-address';

export const MAX_FILTER_ENTRY_COUNT = 500;
const MAX_INPUT_LENGTH = 20_000;

export const FILTER_LISTS = ['black', 'white'] as const;

export const filterEntrySchema = z.object({
  id: z.string(),
  routerId: z.string(),
  list: z.enum(FILTER_LISTS),
  /** As the router stores it. An entry from its own page can also have a path. */
  domain: z.string(),
});

export type FilterEntry = z.infer<typeof filterEntrySchema>;
export type FilterList = FilterEntry['list'];

function parseDomain(authority: string): string | undefined {
  // An entry covers its subdomains, so one with `www.` would miss the rest of the site.
  const name = authority.replace(/:\d+$/, '').replace(/^(\*|www)?\.(?=.+\..)/, '');
  const host = parseHostAddress(toASCII(name.slice(name.lastIndexOf('@') + 1)))?.host;
  return host?.includes('.') ? host : undefined;
}

/** Reads one or more domains or URLs as ASCII domains. Returns undefined if any of them is invalid. */
export function parseDomains(input: string): string[] | undefined {
  const domains = input
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00ad\u200b-\u200f\ufeff]/g, '')
    .replace(/\bhttps?:\/\//g, '')
    .replace(/[/?#]\S*/g, ',')
    // Keyboards insert a space after a dot.
    .replace(/ ?\. ?/g, '.')
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(parseDomain);
  const isValid = domains.length > 0 && domains.every(domain => domain !== undefined);
  return isValid ? [...new Set(domains)] : undefined;
}

export const filterEntryFormSchema = z.object({
  domains: z
    .string()
    .max(MAX_INPUT_LENGTH, 'validation.tooLong')
    .pipe(createParsedField(parseDomains, 'family.filters.invalid')),
});

/** Returns a domain as people write it: `müller.de` for `xn--mller-kva.de`. */
export function formatDomain(domain: string): string {
  try {
    return toUnicode(domain);
  } catch {
    return domain;
  }
}

/** Returns one spelling for the entries that mean the same site. */
export function normalizeEntry(domain: string): string {
  return formatDomain(domain.toLowerCase().replace(/^https?:\/\/|\/$/g, ''));
}

/** Returns `current` with the new ones of `domains`. Existing entries stay as they are written. */
export function appendDomains(current: string[], domains: string[]): string[] {
  const listedDomains = new Set(current.map(normalizeEntry));
  const next = [
    ...current,
    ...domains.filter(domain => !listedDomains.has(normalizeEntry(domain))),
  ];
  if (next.length === current.length) {
    throw new AppError('duplicateFilterEntry', 'Every domain is already in the list');
  }
  if (next.length > MAX_FILTER_ENTRY_COUNT) {
    throw new AppError(
      'filterListFull',
      `Entry count must be at most ${MAX_FILTER_ENTRY_COUNT}, received ${next.length}`,
      { maxCount: MAX_FILTER_ENTRY_COUNT },
    );
  }
  return next;
}
