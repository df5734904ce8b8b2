import { shallow } from 'zustand/vanilla/shallow';
import { createCachedLookup } from '../../../data/lookup/cached-lookup';
import { createOfflineLookup } from '../../../data/lookup/offline-lookup';
import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { getCallbacksStore } from '../../../data/store/callbacks.store';
import { getCallerInfoStore } from '../../../data/store/caller-info.store';
import { normalizePhoneNumber } from '../../../domain/phone-number';
import {
  CallerDirectory,
  type CallerIdentity,
  type CallerSources,
} from '../../../domain/phonebook/caller-directory';
import type { CallerLookup } from '../../../domain/phonebook/caller-lookup';
import { toRouterDateTime } from '../../../domain/routers/router-time';
import { resolveLanguage, type Language } from '../../../domain/settings';
import { defineRouterSingleton, type AppContext } from '../../app-context';
import { blockListQuery } from '../../queries/block-list.query';
import { phonebookQuery } from '../../queries/phonebook.query';
import { regionQuery } from '../../queries/region.query';

interface LookupState {
  directory?: CallerDirectory;
  lookups: Partial<Record<Language, CallerLookup>>;
}

const getLookupState = defineRouterSingleton((): LookupState => ({ lookups: {} }));

function getLookup(app: AppContext, routerId: string): CallerLookup | undefined {
  const settings = app.preferences.getState();
  if (!settings.lookupEnabled) {
    return undefined;
  }
  const language = resolveLanguage(settings.language, app.platform.device.locale);
  return (getLookupState(app, routerId).lookups[language] ??= createCachedLookup(
    createOfflineLookup(language),
    getCallerInfoStore(app.storage, routerId, language),
  ));
}

/** Returns the same instance until one of its sources changes. It sends no request. */
export function getCallerDirectory(app: AppContext, routerId: string): CallerDirectory {
  const sources: CallerSources = {
    region: regionQuery.getData(app, routerId),
    phonebooks: phonebookQuery.getData(app, routerId),
    blockRules: blockListQuery.getData(app, routerId),
    calls: getCallHistoryStore(app.storage, routerId).getState().entries,
    callbackDates: getCallbacksStore(app.storage, routerId).getState(),
    lookup: getLookup(app, routerId),
  };
  const state = getLookupState(app, routerId);
  if (!state.directory || !shallow(state.directory.sources, sources)) {
    state.directory = new CallerDirectory(sources);
  }
  return state.directory;
}

/** Identifies a number from cached data, without a request. */
export function identifyCaller(app: AppContext, routerId: string, number: string): CallerIdentity {
  return getCallerDirectory(app, routerId).identifyCaller(number);
}

/** Marks the missed calls from `number` as returned. */
export function recordCallback(app: AppContext, routerId: string, number: string): Promise<void> {
  const region = regionQuery.getData(app, routerId) ?? {};
  return getCallbacksStore(app.storage, routerId).update(dates => ({
    ...dates,
    [normalizePhoneNumber(number, region)]: toRouterDateTime(Date.now(), region.utcOffsetMinutes),
  }));
}
