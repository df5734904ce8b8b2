import type {
  WidgetEvent,
  WidgetItem,
  WidgetKind,
  WidgetTap,
} from '../../src/domain/widgets/widget';
import { smartDevicesQuery } from '../../src/infrastructure/queries/smart-devices.query';
import { listRouterSwitches } from '../../src/infrastructure/services/widgets/router-switches';
import {
  fetchResources,
  RESOURCES_BY_KIND,
} from '../../src/infrastructure/services/widgets/widget-resources';
import {
  configureWidget,
  handleWidgetEvent,
} from '../../src/infrastructure/services/widgets/widgets.service';
import { launchHeadless } from './running-app';
import { startTestApp, type TestApp } from './test-app';

function getItem({ app, routerId }: TestApp, title: string): WidgetItem {
  const device = smartDevicesQuery.getData(app, routerId)?.find(({ name }) => name === title);
  if (device) {
    return { type: 'device', ain: device.ain, title };
  }
  const routerSwitch = listRouterSwitches(app, routerId).find(({ item }) => item.title === title);
  if (!routerSwitch) {
    throw new Error(`No device or switch has the title "${title}"`);
  }
  return routerSwitch.item;
}

/** Configures a widget, and then starts a new process without a window, as Android does for a tap. */
export async function startWidgetApp(kind: WidgetKind, ...itemTitles: string[]) {
  const setup = await startTestApp();
  const { routerId } = setup;
  await fetchResources(setup.app, routerId, RESOURCES_BY_KIND[kind]);
  const widget = setup.platform.widgetHost.addWidget(kind);
  const items = itemTitles.map(title => getItem(setup, title));
  await configureWidget(setup.app, { widget, config: { routerId, items } });

  const { app, platform } = await launchHeadless(setup.phone);
  const sendEvent = (event: WidgetEvent) => handleWidgetEvent(app, widget, event);
  await sendEvent({ type: 'resize' });
  setup.router.requests.clear();
  return {
    ...setup,
    app,
    platform,
    widget,
    sendEvent,
    sendTap: (tap: WidgetTap) => sendEvent({ type: 'tap', tap }),
    listDrawings: () => platform.widgetHost.listDrawings(widget),
    getContent: () => platform.widgetHost.listDrawings(widget).at(-1),
  };
}
