import { normalizePhoneNumber, stripFormatting, toSearchableDigits } from '../phone-number';
import type { Region } from '../routers/region';

// All spellings of a number end alike, and the shortest subscriber number has three digits.
const SUFFIX_LENGTH = 3;

/** A trailing `*` makes a stored number stand for every number that starts with it. */
export function isPrefixPattern(number: string): boolean {
  return number.endsWith('*');
}

/** Removes the router's codes for withholding the own number and for the end of dialling. */
function stripDialCodes(number: string): string {
  return stripFormatting(number).replace(/^\*31#|#$/g, '');
}

/** Runs for every stored number before the first row shows, so it strips a number only if needed. */
function getSuffix(number: string): string {
  const suffix = number.slice(-SUFFIX_LENGTH);
  return /\D/.test(suffix) ? stripDialCodes(number).slice(-SUFFIX_LENGTH) : suffix;
}

function groupItems<T>(items: T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Groups `items` by normalised number, and keeps their order. */
export function groupByNumber<T extends { number: string }>(
  items: T[],
  region: Region,
): Map<string, T[]> {
  return groupItems(items, item => normalizePhoneNumber(stripDialCodes(item.number), region));
}

/**
 * Finds the items that have a number in any spelling. Only the items that end like a requested
 * number are normalised, so that the first lookup in a large phone book is fast.
 */
export class NumberIndex<T extends { number: string }> {
  private readonly itemsByPrefix: Map<string, T[]>;
  private readonly itemsBySuffix: Map<string, T[]>;
  private readonly groupsBySuffix = new Map<string, Map<string, T[]>>();

  constructor(
    items: T[],
    private readonly region: Region,
  ) {
    this.itemsByPrefix = groupItems(
      items.filter(item => isPrefixPattern(item.number)),
      item => toSearchableDigits(item.number.slice(0, -1), region),
    );
    this.itemsBySuffix = groupItems(items, item => getSuffix(item.number));
  }

  /** Returns the exact matches, followed by the prefix patterns from the longest to the shortest. */
  listMatches(number: string): T[] {
    const digits = stripDialCodes(number);
    return [...this.listExactMatches(digits), ...this.listPrefixMatches(digits)];
  }

  private listExactMatches(digits: string): T[] {
    const suffix = digits.slice(-SUFFIX_LENGTH);
    const candidates = this.itemsBySuffix.get(suffix);
    if (!candidates) {
      return [];
    }
    const groups = this.groupsBySuffix.get(suffix) ?? groupByNumber(candidates, this.region);
    this.groupsBySuffix.set(suffix, groups);
    return groups.get(normalizePhoneNumber(digits, this.region)) ?? [];
  }

  private listPrefixMatches(digits: string): T[] {
    if (this.itemsByPrefix.size === 0) {
      return [];
    }
    return listPrefixes(toSearchableDigits(digits, this.region)).flatMap(
      prefix => this.itemsByPrefix.get(prefix) ?? [],
    );
  }
}

/** Returns every non-empty prefix of `digits`, longest first. */
export function listPrefixes(digits: string): string[] {
  return Array.from(digits, (_, index) => digits.slice(0, digits.length - index));
}
