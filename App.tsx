import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppContext } from './src/infrastructure/app-context';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';
import { AppProviders } from './src/presentation/providers/AppProviders';

/** The entry point provides the safe area insets around it, and the result of `initializeApp`. */
export function App({ appPromise }: { appPromise: Promise<AppContext> }) {
  // State and not Suspense, which holds back resolved content for up to 300 ms.
  const [app, setApp] = useState<AppContext>();
  useEffect(() => void appPromise.then(setApp), [appPromise]);

  if (!app) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <AppProviders app={app}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
