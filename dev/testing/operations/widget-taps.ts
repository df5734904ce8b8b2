import type { WidgetItem, WidgetTap } from '../../../src/domain/widgets/widget';
import { diversionsQuery } from '../../../src/infrastructure/queries/diversions.query';
import {
  fetchResources,
  findFetchError,
  listShownResources,
} from '../../../src/infrastructure/services/widgets/widget-resources';
import { getWriteFailures } from '../../../src/infrastructure/services/widgets/widget-status';
import {
  configureWidget,
  handleWidgetEvent,
} from '../../../src/infrastructure/services/widgets/widgets.service';
import { SAMPLE_AINS } from '../smart-home-app';
import type { TestApp } from '../test-app';
import { CHECKS_OUTCOME, reloadQuery, type RouterOperation } from './operation';

/** A tap never rejects, so this throws the error that the widget shows as its notice. */
function defineTap(
  name: string,
  tap: WidgetTap,
  getItem: (context: TestApp) => WidgetItem | Promise<WidgetItem>,
): RouterOperation {
  return {
    name: `widget tap: ${name}`,
    async prepareTrigger(context) {
      const { app, platform, routerId } = context;
      const item = await getItem(context);
      const widget = platform.widgetHost.addWidget(item.type === 'device' ? 'device' : 'switch');
      const resources = listShownResources(widget.kind, [item]);
      await fetchResources(app, routerId, resources);
      await configureWidget(app, { widget, config: { routerId, items: [item] } });

      return async () => {
        await handleWidgetEvent(app, widget, { type: 'tap', tap });
        const error =
          tap.type === 'refresh'
            ? findFetchError(app, routerId, resources)
            : getWriteFailures(app).get(widget.id)?.error;
        if (error instanceof Error) {
          throw error;
        }
      };
    },
  };
}

const SWITCH_ON: WidgetTap = { type: 'switch', itemIndex: 0, on: true };
const SOCKET: WidgetItem = { type: 'device', ain: SAMPLE_AINS.socket, title: 'Socket' };

export const WIDGET_REFRESH = defineTap('refresh', { type: 'refresh' }, () => SOCKET);

export const WIDGET_WRITES: RouterOperation[] = [
  {
    ...defineTap('socket', SWITCH_ON, () => SOCKET),
    // A fault in the refresh after the command does not undo the command.
    specialResults: {
      silence: 'success',
      reset: 'success',
      truncatedBody: 'success',
      oversizedBody: 'success',
      unexpectedDocument: 'success',
    },
  },
  {
    ...defineTap('guest WiFi', SWITCH_ON, () => ({ type: 'guestWifi', title: 'Guest WiFi' })),
    ...CHECKS_OUTCOME,
  },
  defineTap('answering machine', SWITCH_ON, () => ({ type: 'machine', index: 0, title: 'Family' })),
  defineTap('diversion', SWITCH_ON, async context => {
    const [diversion] = await reloadQuery(context, diversionsQuery);
    return { type: 'diversion', id: 0, signature: diversion!.signature, title: 'Diversion 1' };
  }),
];
