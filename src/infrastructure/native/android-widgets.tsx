import { useEffect, type ComponentType } from 'react';
import { BackHandler } from 'react-native';
import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
  type WidgetConfigurationScreenProps,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { parseJson } from '../../data/json';
import type { WidgetHost } from '../../domain/platform/widgets';
import {
  WIDGET_KINDS,
  widgetTapSchema,
  type Widget,
  type WidgetEvent,
  type WidgetKind,
} from '../../domain/widgets/widget';
import type { WidgetContent, WidgetSize } from '../../domain/widgets/widget-content';

/** The class names of the receivers in AndroidManifest.xml. */
const PROVIDER_NAMES: Record<WidgetKind, string> = {
  device: 'DeviceWidget',
  deviceList: 'DeviceListWidget',
  calls: 'CallsWidget',
  switch: 'SwitchWidget',
};

function parseWidget({ widgetId, widgetName }: WidgetInfo): Widget {
  const kind = WIDGET_KINDS.find(candidate => PROVIDER_NAMES[candidate] === widgetName);
  if (!kind) {
    throw new Error(`widgetName "${widgetName}" has no widget kind`);
  }
  return { id: widgetId, kind };
}

function parseEvent({ widgetAction, clickActionData }: WidgetTaskHandlerProps): WidgetEvent {
  switch (widgetAction) {
    case 'WIDGET_ADDED':
    case 'WIDGET_UPDATE':
      return { type: 'update' };
    case 'WIDGET_RESIZED':
      return { type: 'resize' };
    case 'WIDGET_DELETED':
      return { type: 'delete' };
    case 'WIDGET_CLICK': {
      // A widget that an earlier release drew can send a tap in another format.
      const tap = parseJson(String(clickActionData?.tapJson), widgetTapSchema);
      return tap ? { type: 'tap', tap } : { type: 'update' };
    }
  }
}

export function createNativeWidgetHost(
  renderWidget: (content: WidgetContent, size: WidgetSize) => WidgetRepresentation,
): WidgetHost {
  return {
    async listWidgets() {
      const infos = await Promise.all(Object.values(PROVIDER_NAMES).map(getWidgetInfo));
      return infos.flat().map(parseWidget);
    },
    drawWidget: ({ id, kind }, content) =>
      requestWidgetUpdateById({
        widgetId: id,
        widgetName: PROVIDER_NAMES[kind],
        renderWidget: size => renderWidget(content, size),
      }),
  };
}

/** Android gives `task` 30 seconds, with or without a window. */
export function registerWidgetTask(
  task: (widget: Widget, event: WidgetEvent) => Promise<void>,
): void {
  registerWidgetTaskHandler(props => task(parseWidget(props.widgetInfo), parseEvent(props)));
}

export function registerWidgetConfiguration(
  Root: ComponentType<{ widget: Widget; onClose: (result: 'ok' | 'cancel') => void }>,
): void {
  function ConfigurationActivity({ widgetInfo, setResult }: WidgetConfigurationScreenProps) {
    // Both activities share one JavaScript runtime, so the app's navigator would take this press.
    useEffect(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setResult('cancel');
        return true;
      });
      return () => subscription.remove();
    }, [setResult]);
    return <Root widget={parseWidget(widgetInfo)} onClose={setResult} />;
  }
  registerWidgetConfigurationScreen(ConfigurationActivity);
}
