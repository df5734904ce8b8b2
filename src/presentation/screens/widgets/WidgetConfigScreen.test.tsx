import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../../../App';
import { pressButton, pressControl } from '../../../../dev/testing/render-app';
import {
  addSecondRouter,
  startFreshApp,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/test-app';
import type { WidgetKind } from '../../../domain/widgets/widget';
import {
  findWidgetConfig,
  saveWidgetConfig,
} from '../../../infrastructure/services/widgets/widget-configs';
import { WidgetConfigScreen } from './WidgetConfigScreen';

async function renderScreen(
  { app, platform }: Pick<TestApp, 'app' | 'platform'>,
  kind: WidgetKind,
) {
  const widget = platform.widgetHost.addWidget(kind);
  const onClose = jest.fn();
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <App platform={platform} loadApp={() => Promise.resolve(app)}>
        <WidgetConfigScreen widget={widget} onClose={onClose} />
      </App>
    </SafeAreaInsetsContext>,
  );
  async function saveConfig() {
    await pressButton('Save');
    await waitFor(() => expect(onClose).toHaveBeenCalledWith('ok'));
  }
  return { widget, onClose, saveConfig };
}

test('draws a list in the order of selection before it closes', async () => {
  const context = await startTestApp();
  context.router.smartHome.keepDevices('Living room', 'Reading lamp');
  const { widget, saveConfig } = await renderScreen(context, 'deviceList');

  await pressControl('checkbox', /Reading lamp/);
  await pressControl('checkbox', /Living room/);
  await saveConfig();

  expect(context.platform.widgetHost.listDrawings(widget)).toMatchObject([
    { tiles: [{ title: 'Reading lamp' }, { title: 'Living room' }] },
  ]);
});

test('cannot be saved without a selection', async () => {
  await renderScreen(await startTestApp(), 'switch');

  await screen.findByRole('radio', { name: /Guest WiFi/ });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('selects the saved item of an edited widget', async () => {
  const context = await startTestApp();
  const items = [{ type: 'guestWifi', title: 'Guest WiFi' } as const];
  await saveWidgetConfig(context.app, 1, { routerId: context.routerId, items });

  await renderScreen(context, 'switch');

  expect(await screen.findByRole('radio', { name: /Guest WiFi/ })).toBeChecked();
});

test('saves the chosen router', async () => {
  const context = await startTestApp();
  const { routerId } = await addSecondRouter(context);
  const { widget, saveConfig } = await renderScreen(context, 'calls');

  await pressControl('radio', 'Parents');
  await saveConfig();

  expect(findWidgetConfig(context.app, widget.id)).toEqual({ routerId, items: [] });
});

test('says that the router is unreachable', async () => {
  const context = await startTestApp();
  context.network.moveTo('away');

  await renderScreen(context, 'device');

  expect(await screen.findByText('No connection')).toBeVisible();
});

test('cancels the widget when the app has no router', async () => {
  const { onClose } = await renderScreen(await startFreshApp(), 'device');

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledWith('cancel');
});
