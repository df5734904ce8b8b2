import { formatAppLink } from '../../../domain/links/app-link';
import { applyCommand } from '../../../domain/smart-home/device-command';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import type { Widget, WidgetConfig, WidgetItem } from '../../../domain/widgets/widget';
import type { WidgetContent, WidgetTile } from '../../../domain/widgets/widget-content';
import type { AppContext } from '../../app-context';
import { smartDevicesQuery } from '../../queries/smart-devices.query';
import { getCommandScheduler } from '../smart-home/device-commands.service';
import { createCallCounters, getCallCounts } from './call-counters';
import { createDeviceTile } from './device-tile';
import { createSwitchTile, findRouterSwitch, formatSwitchLink } from './router-switches';
import { createWidgetStatus } from './widget-status';

/** Includes pending commands, so that a second tap on a stepper continues from the first. */
function findDevice(app: AppContext, routerId: string, ain: string): SmartDevice | undefined {
  const device = smartDevicesQuery.getData(app, routerId)?.find(cached => cached.ain === ain);
  const commands = getCommandScheduler(app, routerId).pendingCommands.getState();
  return device && commands.filter(command => command.ain === ain).reduce(applyCommand, device);
}

function createMissingTile(app: AppContext, { title }: WidgetItem, url: string): WidgetTile {
  return {
    title,
    stateText: app.i18n.t('widgets.removed'),
    subject: { kind: 'missing', on: false },
    url,
  };
}

function createTile(
  app: AppContext,
  routerId: string,
  item: WidgetItem,
  itemIndex: number,
): WidgetTile {
  if (item.type === 'device') {
    const device = findDevice(app, routerId, item.ain);
    return device
      ? createDeviceTile(app.i18n, device, itemIndex)
      : createMissingTile(app, item, formatAppLink({ routerId, target: 'smart-home' }));
  }
  const routerSwitch = findRouterSwitch(app, routerId, item);
  return routerSwitch
    ? createSwitchTile(app.i18n.t, routerSwitch, itemIndex)
    : createMissingTile(app, item, formatSwitchLink(routerId, item));
}

/** Describes a widget from the caches. It sends no request. */
export function createWidgetContent(
  app: AppContext,
  widget: Widget,
  config: WidgetConfig | undefined,
): WidgetContent {
  const { t } = app.i18n;
  if (!config) {
    return {
      layout: 'message',
      title: t('widgets.unconfigured.title'),
      message: t('widgets.unconfigured.message'),
    };
  }
  const { routerId, items } = config;
  const status = createWidgetStatus(app, widget, config);
  if (widget.kind === 'calls') {
    const counters = createCallCounters(t, routerId, getCallCounts(app, routerId));
    return { layout: 'counters', counters, status };
  }
  const tiles = items.map((item, itemIndex) => createTile(app, routerId, item, itemIndex));
  return widget.kind !== 'deviceList' && tiles[0]
    ? { layout: 'tile', tile: tiles[0], status }
    : { layout: 'list', tiles, status };
}
