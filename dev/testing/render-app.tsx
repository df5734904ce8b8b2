import {
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { Platform } from '../../src/domain/platform/platform';
import type { AppContext } from '../../src/infrastructure/app-context';
import { subscribeToLinks } from '../../src/infrastructure/services/app/links.service';
import { startServices, type AppLoader } from '../../src/infrastructure/start-app';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 24, left: 0 },
};

export async function renderRoot(platform: Platform, loadApp: AppLoader): Promise<void> {
  await renderAsync(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App platform={platform} loadApp={loadApp} />
    </SafeAreaProvider>,
  );
}

/** Starts the app's services and renders its screens, as index.js does. */
export async function renderApp(app: AppContext): Promise<void> {
  const loadApp = () => Promise.resolve(app);
  subscribeToLinks(app.platform, loadApp);
  startServices(app);
  await renderRoot(app.platform, loadApp);
}

/** Waits for the enabled control with this role and accessible name, and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Pulls the list of the screen that was opened last. */
export async function pullToRefresh(): Promise<void> {
  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
}

export async function waitForRemoval(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
