import { isConnectionError } from '../../../domain/errors';
import type { DeviceCommand } from '../../../domain/smart-home/device-command';
import type { Widget, WidgetConfig, WidgetEvent, WidgetTap } from '../../../domain/widgets/widget';
import type { AppContext } from '../../app-context';
import { smartDevicesQuery } from '../../queries/smart-devices.query';
import { getCommandScheduler } from '../smart-home/device-commands.service';
import { getHomeScreenPublisher } from './home-screen-publisher';
import { setRouterSwitch } from './router-switches';
import { findWidgetConfig, removeWidgetConfig, saveWidgetConfig } from './widget-configs';
import { fetchResources, listShownResources, type Resource } from './widget-resources';
import { getRunningTaps, getWriteFailures } from './widget-status';

/** Fetches the list afterwards: a widget's time applies to all its values, and a refusal has a cause. */
async function sendCommand(
  app: AppContext,
  routerId: string,
  command: DeviceCommand,
): Promise<void> {
  try {
    await getCommandScheduler(app, routerId).submitCommand(command);
  } catch (error) {
    if (!isConnectionError(error)) {
      await fetchResources(app, routerId, ['devices']);
    }
    throw error;
  }
  await fetchResources(app, routerId, ['devices']);
}

async function executeTap(
  app: AppContext,
  widget: Widget,
  { routerId, items }: WidgetConfig,
  tap: WidgetTap,
): Promise<void> {
  if (tap.type === 'refresh') {
    await fetchResources(app, routerId, listShownResources(widget.kind, items));
    return;
  }
  const { itemIndex, ...command } = tap;
  const item = items[itemIndex];
  if (item?.type === 'device') {
    await sendCommand(app, routerId, { ...command, ain: item.ain });
  } else if (item && command.type === 'switch') {
    await setRouterSwitch(app, routerId, item, command.on);
  }
}

/** Shows the tap as pending, executes it, and shows its outcome. */
async function handleTap(app: AppContext, widget: Widget, tap: WidgetTap): Promise<void> {
  const config = findWidgetConfig(app, widget.id);
  if (!config) {
    return;
  }
  const publisher = getHomeScreenPublisher(app);
  getWriteFailures(app).delete(widget.id);
  getRunningTaps(app).set(tap, widget.id);
  try {
    await Promise.all([executeTap(app, widget, config, tap), publisher.publishChanges()]);
  } catch (error) {
    getWriteFailures(app).set(widget.id, { error, failedAt: Date.now() });
  }
  getRunningTaps(app).delete(tap);
  await publisher.publishChanges();
  if (!app.platform.lifecycle.isForeground()) {
    app.connections.getConnection(config.routerId).suspend();
  }
}

/** The task handler of every Android widget. It settles after the last drawing. */
export async function handleWidgetEvent(
  app: AppContext,
  widget: Widget,
  event: WidgetEvent,
): Promise<void> {
  switch (event.type) {
    case 'update':
      await getHomeScreenPublisher(app).redrawWidget(widget);
      return handleTap(app, widget, { type: 'refresh' });
    case 'resize':
      return getHomeScreenPublisher(app).redrawWidget(widget);
    case 'delete':
      return removeWidgetConfig(app, widget.id);
    case 'tap':
      return handleTap(app, widget, event.tap);
  }
}

export async function configureWidget(
  app: AppContext,
  { widget, config }: { widget: Widget; config: WidgetConfig },
): Promise<void> {
  await saveWidgetConfig(app, widget.id, config);
  getWriteFailures(app).delete(widget.id);
  await getHomeScreenPublisher(app).redrawWidget(widget);
}

async function listWidgetResources(app: AppContext, routerId: string): Promise<Resource[]> {
  // The app does not know which iOS widgets exist, so it keeps the whole snapshot current.
  if (app.platform.device.operatingSystem === 'ios') {
    return smartDevicesQuery.getData(app, routerId)?.length ? ['devices'] : [];
  }
  const widgets = await app.platform.widgetHost.listWidgets();
  return widgets.flatMap(({ id, kind }) => {
    const config = findWidgetConfig(app, id);
    return config?.routerId === routerId ? listShownResources(kind, config.items) : [];
  });
}

/** Fetches what the router's widgets show, except the call list, which the poll has just fetched. */
export async function refreshWidgetData(app: AppContext, routerId: string): Promise<void> {
  const resources = await listWidgetResources(app, routerId);
  await fetchResources(
    app,
    routerId,
    resources.filter(resource => resource !== 'calls'),
  );
}
