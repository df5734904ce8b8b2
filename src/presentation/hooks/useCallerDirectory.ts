import { useStore } from 'zustand';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import { getCallbacksStore } from '../../data/store/callbacks.store';
import type { CallerDirectory } from '../../domain/phonebook/caller-directory';
import { blockListQuery } from '../../infrastructure/queries/block-list.query';
import { phonebookQuery } from '../../infrastructure/queries/phonebook.query';
import { regionQuery } from '../../infrastructure/queries/region.query';
import { getCallerDirectory } from '../../infrastructure/services/phonebook/caller-lookup.service';
import { useApp, useRouterId } from './useApp';
import { useCachedRouterData } from './useRouterQuery';

/** The active router's directory. It follows each source, and fetches none of them. */
export function useCallerDirectory(): CallerDirectory {
  const app = useApp();
  const routerId = useRouterId();
  useCachedRouterData(regionQuery);
  useCachedRouterData(phonebookQuery);
  useCachedRouterData(blockListQuery);
  useStore(getCallHistoryStore(app.storage, routerId));
  useStore(getCallbacksStore(app.storage, routerId));
  useStore(app.preferences);
  return getCallerDirectory(app, routerId);
}
