import type { Region } from '../routers/region';
import { createSearchKey, createSearchMatcher, type SearchKey } from '../search';
import type { CallEntry } from './call';

export const CALL_TYPE_FILTERS = ['all', 'missed', 'incoming', 'outgoing', 'blocked'] as const;

export interface CallFilter {
  type: (typeof CALL_TYPE_FILTERS)[number];
  ownNumber: string | undefined;
  query: string;
}

export const NO_CALL_FILTER: CallFilter = { type: 'all', ownNumber: undefined, query: '' };

/** Returns a function that filters `calls`. It computes each search key once, on first use. */
export function createCallSearch(
  calls: CallEntry[],
  region: Region,
  findName: (call: CallEntry) => string | undefined,
): (filter: CallFilter) => CallEntry[] {
  const searchKeys = new Map<string, SearchKey>();

  function getSearchKey(call: CallEntry): SearchKey {
    const party = `${call.number} ${call.name}`;
    const searchKey =
      searchKeys.get(party) ?? createSearchKey(findName(call) ?? '', [call.number], region);
    searchKeys.set(party, searchKey);
    return searchKey;
  }

  return ({ type, ownNumber, query }) => {
    const matchesQuery = createSearchMatcher(query, region);
    return calls.filter(
      call =>
        (type === 'all' || call.type === type) &&
        (ownNumber === undefined || call.ownNumber === ownNumber) &&
        (query === '' || matchesQuery(getSearchKey(call))),
    );
  };
}

export function listOwnNumbers(calls: CallEntry[]): string[] {
  return [...new Set(calls.map(call => call.ownNumber))].filter(Boolean).sort();
}
