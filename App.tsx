import { useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Platform } from './src/domain/platform/platform';
import { redactError } from './src/domain/redact-error';
import type { AppContext } from './src/infrastructure/app-context';
import { openInitialLink } from './src/infrastructure/services/app/links.service';
import type { AppLoader } from './src/infrastructure/start-app';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';
import { AppProviders } from './src/presentation/providers/AppProviders';
import { CallBanners } from './src/presentation/screens/call-monitor/CallBanners';
import { CrashScreen } from './src/presentation/screens/crash/CrashScreen';

interface AppProps {
  platform: Platform;
  loadApp: AppLoader;
}

/** An effect and not Suspense, which holds back resolved content for up to 300 ms. */
function Startup({
  platform: { lifecycle },
  loadApp,
  onLoad,
}: AppProps & { onLoad: (app: AppContext) => void }) {
  const { showBoundary } = useErrorBoundary();
  // iOS also mounts the root for a background poll, which must not fetch what the screens show.
  const isVisible = useSyncExternalStore(lifecycle.subscribe, () => lifecycle.isForeground());
  useEffect(() => {
    if (isVisible) {
      loadApp().then(onLoad, showBoundary);
    }
  }, [isVisible, loadApp, onLoad, showBoundary]);
  return null;
}

/** The entry point provides the safe area insets around it. `children` replace the navigator. */
export function App({ platform, loadApp, children }: PropsWithChildren<AppProps>) {
  const [app, setApp] = useState<AppContext>();
  // Outside the boundary, so that a restart does not return to a linked screen that crashed.
  useEffect(() => void (app && openInitialLink(app)), [app]);

  return (
    <GestureHandlerRootView>
      <ErrorBoundary
        fallback={<CrashScreen app={app} deviceLocale={platform.device.locale} />}
        onError={error => platform.crashReporter.recordError(redactError(error))}
      >
        {app ? (
          <AppProviders app={app} overlay={<CallBanners />}>
            {children ?? <RootNavigator />}
          </AppProviders>
        ) : (
          <Startup platform={platform} loadApp={loadApp} onLoad={setApp} />
        )}
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
