import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { installCrashHandlers } from './src/infrastructure/native/crash-reporter';
import { registerForegroundServiceTask } from './src/infrastructure/native/notifications';
import { nativePlatform } from './src/infrastructure/native/platform';
import { registerHeadlessTask } from './src/infrastructure/native/scheduler';
import { runBackgroundTask } from './src/infrastructure/services/background-task.service';
import { createAppLoader } from './src/infrastructure/start-app';

void installCrashHandlers();

const loadApp = createAppLoader(nativePlatform);
// A notification tap needs its listener at once. `App` shows a failure.
void Promise.allSettled([loadApp()]);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={nativePlatform} loadApp={loadApp} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(async signal => runBackgroundTask(await loadApp(), signal));
registerForegroundServiceTask();
