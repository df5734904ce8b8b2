import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { initializeApp } from './src/infrastructure/initialize-app';
import { nativePlatform } from './src/infrastructure/native/platform';

const appPromise = initializeApp(nativePlatform);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App appPromise={appPromise} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
