import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import {
  createNativeWidgetHost,
  registerWidgetConfiguration,
  registerWidgetTask,
} from './src/infrastructure/native/android-widgets';
import { installCrashHandlers } from './src/infrastructure/native/crash-reporter';
import { registerForegroundServiceTask } from './src/infrastructure/native/notifications';
import { nativePlatform } from './src/infrastructure/native/platform';
import { registerHeadlessTask } from './src/infrastructure/native/scheduler';
import { runBackgroundTask } from './src/infrastructure/services/app/background-task.service';
import { handleWidgetEvent } from './src/infrastructure/services/widgets/widgets.service';
import { createAppLoader } from './src/infrastructure/start-app';
import { WidgetConfigScreen } from './src/presentation/screens/widgets/WidgetConfigScreen';
import { renderWidget } from './src/presentation/widgets/WidgetLayout';

void installCrashHandlers();

const platform = { ...nativePlatform, widgetHost: createNativeWidgetHost(renderWidget) };
const loadApp = createAppLoader(platform);
// A background launch renders nothing, and needs the services too. `App` shows a failure.
void Promise.allSettled([loadApp()]);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={platform} loadApp={loadApp} />
    </SafeAreaProvider>
  );
}

function WidgetConfigurationRoot(props) {
  return (
    <SafeAreaProvider>
      <App platform={platform} loadApp={loadApp}>
        <WidgetConfigScreen {...props} />
      </App>
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(async signal => runBackgroundTask(await loadApp(), signal));
registerForegroundServiceTask();
registerWidgetTask(async (widget, event) => handleWidgetEvent(await loadApp(), widget, event));
registerWidgetConfiguration(WidgetConfigurationRoot);
