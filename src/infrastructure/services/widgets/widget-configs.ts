import { getWidgetItemsStore } from '../../../data/store/widgets.store';
import type { WidgetConfig } from '../../../domain/widgets/widget';
import type { AppContext } from '../../app-context';

/** Returns undefined before the widget is configured, and after its router was deleted. */
export function findWidgetConfig(app: AppContext, widgetId: number): WidgetConfig | undefined {
  for (const { id: routerId } of app.routers.getState()) {
    const items = getWidgetItemsStore(app.storage, routerId).getState()[widgetId];
    if (items) {
      return { routerId, items };
    }
  }
  return undefined;
}

export async function removeWidgetConfig(app: AppContext, widgetId: number): Promise<void> {
  const config = findWidgetConfig(app, widgetId);
  if (config) {
    await getWidgetItemsStore(app.storage, config.routerId).update(
      ({ [widgetId]: removedItems, ...otherWidgets }) => otherWidgets,
    );
  }
}

export async function saveWidgetConfig(
  app: AppContext,
  widgetId: number,
  { routerId, items }: WidgetConfig,
): Promise<void> {
  if (findWidgetConfig(app, widgetId)?.routerId !== routerId) {
    await removeWidgetConfig(app, widgetId);
  }
  await getWidgetItemsStore(app.storage, routerId).update(widgets => ({
    ...widgets,
    [widgetId]: items,
  }));
}
