import { z } from 'zod';
import {
  fetchFilterList,
  updateFilterList,
} from '../../data/router/parental-control/filter-lists.api';
import { ignoreMissingPage } from '../../data/router/parental-control/web-pages';
import {
  appendDomains,
  filterEntrySchema,
  type FilterEntry,
  type FilterList,
} from '../../domain/parental-control/filter-entry';
import { defineRouterLock, type AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

// Each write replaces the list, so of two overlapping writes the second would undo the first.
const runExclusively = defineRouterLock();

function createFilterListQuery(list: FilterList) {
  return defineRouterQuery({
    name: `filter-list/${list}`,
    fetchData: client => ignoreMissingPage(fetchFilterList(client, list)),
    cacheSchema: z.array(filterEntrySchema).nullable(),
  });
}

/** Their data is null where the firmware has no request for the lists. */
export const filterListQueries = {
  black: createFilterListQuery('black'),
  white: createFilterListQuery('white'),
};

function writeFilterList(
  app: AppContext,
  routerId: string,
  list: FilterList,
  getNextDomains: (current: string[]) => string[],
): Promise<void> {
  return runExclusively(app, routerId, async () => {
    const entries = await app.connections.runOperation(routerId, client =>
      updateFilterList(client, list, getNextDomains),
    );
    await filterListQueries[list].setData(app, routerId, () => entries);
  });
}

export function addFilterDomains(
  app: AppContext,
  routerId: string,
  { list, domains }: { list: FilterList; domains: string[] },
): Promise<void> {
  return writeFilterList(app, routerId, list, current => appendDomains(current, domains));
}

export function removeFilterEntry(
  app: AppContext,
  routerId: string,
  { list, domain }: Pick<FilterEntry, 'list' | 'domain'>,
): Promise<void> {
  return writeFilterList(app, routerId, list, current => current.filter(other => other !== domain));
}
