import { z } from 'zod';
import { AppError } from '../../../domain/errors';
import {
  normalizeEntry,
  type FilterEntry,
  type FilterList,
} from '../../../domain/parental-control/filter-entry';
import { parseJson } from '../../json';
import { readBack } from '../client/read-back';
import type { RouterClient } from '../client/router-client';
import { fetchPage, submitPage } from './web-pages';

const listPageSchema = z.object({
  data: z.object({
    listtype: z.string().optional(),
    list: z.array(z.object({ url: z.string() })),
  }),
});

/** Fails with `featureUnavailable` on FRITZ!OS 8.40. */
export async function fetchFilterList(
  client: RouterClient,
  list: FilterList,
): Promise<FilterEntry[]> {
  const text = await fetchPage(client, `kids_${list}list`, { listtype: list });
  const data = parseJson(text, listPageSchema)?.data;
  if (!data || (data.listtype ?? list) !== list) {
    throw new AppError('unexpectedReply', `Reply is not the site list of type ${list}`);
  }
  return [...new Set(data.list.map(({ url }) => url))].map(domain => ({
    id: `${list}/${domain}`,
    routerId: client.routerId,
    list,
    domain,
  }));
}

function hasDomains(entries: FilterEntry[], domains: string[]): boolean {
  const expected = new Set(domains.map(normalizeEntry));
  const actual = new Set(entries.map(({ domain }) => normalizeEntry(domain)));
  return actual.size === expected.size && [...actual].every(domain => expected.has(domain));
}

/** A write replaces the whole list, so it starts from a fresh read. Returns the list as read back. */
export async function updateFilterList(
  client: RouterClient,
  list: FilterList,
  getNextDomains: (current: string[]) => string[],
): Promise<FilterEntry[]> {
  const domains = getNextDomains((await fetchFilterList(client, list)).map(({ domain }) => domain));
  await submitPage(client, {
    page: `kids_${list}list`,
    listtype: list,
    urllist: domains.join('\r'),
    apply: '',
  });
  return readBack(fetchFilterList(client, list), entries => hasDomains(entries, domains));
}
