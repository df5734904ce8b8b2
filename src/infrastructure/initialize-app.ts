import { createStore } from 'zustand/vanilla';
import { RecordStorage } from '../data/storage/record-storage';
import { getPreferencesStore } from '../data/store/preferences.store';
import { createRoutersStore } from '../data/store/routers.store';
import { createSecondFactorStore, type SecondFactorStore } from '../data/store/second-factor.store';
import { ignoreFailure } from '../domain/errors';
import type { Platform } from '../domain/platform/platform';
import type { SecondFactorPrompt } from '../domain/routers/second-factor';
import { resolveLanguage } from '../domain/settings';
import { createI18n } from '../i18n/create-i18n';
import type { AppContext } from './app-context';
import { ConnectionRegistry } from './connection/connection-registry';
import { createQueryClient, refetchStaleQueries } from './queries/query-client';
import { migrateDeviceIcons } from './services/network/device-icons.migration';
import { removeOrphanedData } from './services/routers/router-data.service';
import { refreshStaleDescription } from './services/routers/routers.service';

function createSecondFactorPrompt(
  platform: Platform,
  store: SecondFactorStore,
): SecondFactorPrompt {
  return {
    isAvailable: () => store.getState().hasPresenter && platform.lifecycle.isForeground(),
    show: request => store.setState({ request }),
    hide: () => store.setState({ request: undefined }),
  };
}

/** Loads the stored records and wires the services. It sends no request. */
export async function initializeApp(platform: Platform): Promise<AppContext> {
  const storage = await RecordStorage.load(platform.keyValueStore);
  const routers = createRoutersStore(storage);
  const preferences = getPreferencesStore(storage);
  const secondFactor = createSecondFactorStore();
  const getLanguage = () =>
    resolveLanguage(preferences.getState().language, platform.device.locale);

  const app: AppContext = {
    platform,
    storage,
    routers,
    preferences,
    secondFactor,
    selectedRouterId: createStore<string | undefined>(() => undefined),
    connections: new ConnectionRegistry({
      platform,
      routers,
      secondFactorPrompt: createSecondFactorPrompt(platform, secondFactor),
      onOnline(routerId) {
        if (platform.lifecycle.isForeground()) {
          void refetchStaleQueries(app.queryClient, routerId);
          void ignoreFailure(refreshStaleDescription(app, routerId));
        }
      },
    }),
    queryClient: createQueryClient(platform.lifecycle),
    i18n: await createI18n(getLanguage()),
  };
  preferences.subscribe((settings, previous) => {
    if (settings.language !== previous.language) {
      void app.i18n.changeLanguage(getLanguage());
    }
  });
  // After a failure, the next launch runs it again.
  await ignoreFailure(migrateDeviceIcons(app));
  // A process can end during a deletion, and on iOS the keychain outlives an uninstall.
  void removeOrphanedData(app);
  return app;
}
