import pLimit from 'p-limit';
import { getFavoriteDevicesStore } from '../../../data/store/smart-home.store';
import type { Widget } from '../../../domain/widgets/widget';
import { defineSingleton, type AppContext } from '../../app-context';
import { createWidgetContent } from './create-widget-content';
import { listShortcuts } from './shortcuts';
import { findWidgetConfig } from './widget-configs';
import { isResourceQuery, storeFetchTimes } from './widget-resources';
import { createWidgetSnapshot } from './widget-snapshot';

/** A widget's id, or the name of another output. */
type OutputKey = number | 'snapshot' | 'shortcuts';

/** Keeps the Android widgets, the iOS snapshot and the shortcuts equal to the caches. */
class HomeScreenPublisher {
  private readonly publishedJson = new Map<OutputKey, string>();
  private readonly runExclusively = pLimit(1);
  /** Kept between runs, because Android answers by listing the widget providers of every app. */
  private widgets: Widget[] | undefined;
  private queuedRun: Promise<void> | undefined;

  constructor(private readonly app: AppContext) {}

  /** Publishes now, and after each change to what the home screen shows. */
  start(): void {
    const { routers, storage, queryClient, i18n, platform } = this.app;
    const onChange = () => void this.publishChanges();
    const onRoutersChange = () => {
      // A store ignores a second subscription of the same listener.
      routers
        .getState()
        .forEach(({ id }) => getFavoriteDevicesStore(storage, id).subscribe(onChange));
      onChange();
    };
    // An accepted write also reports `success`.
    queryClient.getQueryCache().subscribe(event => {
      const isSettled =
        event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (isSettled && isResourceQuery(this.app, event.query.queryHash)) {
        onChange();
      }
    });
    i18n.on('languageChanged', onChange);
    platform.lifecycle.subscribe(onChange);
    routers.subscribe(onRoutersChange);
    onRoutersChange();
  }

  /** Never rejects: the next run repeats an output that failed. Calls during a run share one more. */
  publishChanges(): Promise<void> {
    this.queuedRun ??= this.runExclusively(async () => {
      this.queuedRun = undefined;
      await Promise.allSettled([
        this.drawWidgets(),
        this.writeSnapshot(),
        this.replaceShortcuts(),
        ...this.app.routers.getState().map(({ id }) => storeFetchTimes(this.app, id)),
      ]);
    });
    return this.queuedRun;
  }

  /** Draws a new or resized widget, also when its content is unchanged. */
  async redrawWidget(widget: Widget): Promise<void> {
    await this.runExclusively(() => {
      this.widgets = undefined;
      this.publishedJson.delete(widget.id);
    });
    await this.publishChanges();
  }

  private async drawWidgets(): Promise<void> {
    const { widgetHost } = this.app.platform;
    this.widgets ??= await widgetHost.listWidgets();
    for (const widget of this.widgets) {
      const content = createWidgetContent(this.app, widget, findWidgetConfig(this.app, widget.id));
      await this.publishIfChanged(widget.id, content, () => widgetHost.drawWidget(widget, content));
    }
  }

  private async writeSnapshot(): Promise<void> {
    const { device, widgetSnapshot } = this.app.platform;
    if (device.operatingSystem === 'ios') {
      const snapshot = createWidgetSnapshot(this.app);
      await this.publishIfChanged('snapshot', snapshot, json => widgetSnapshot.write(json));
    }
  }

  private async replaceShortcuts(): Promise<void> {
    const { lifecycle, shortcutMenu } = this.app.platform;
    // Each background poll can be a new process, which would replace unchanged shortcuts.
    if (lifecycle.isForeground()) {
      const shortcuts = listShortcuts(this.app);
      await this.publishIfChanged('shortcuts', shortcuts, () =>
        shortcutMenu.replaceShortcuts(shortcuts),
      );
    }
  }

  private async publishIfChanged(
    key: OutputKey,
    value: object,
    publish: (json: string) => Promise<void>,
  ): Promise<void> {
    const json = JSON.stringify(value);
    if (json !== this.publishedJson.get(key)) {
      await publish(json);
      this.publishedJson.set(key, json);
    }
  }
}

export const getHomeScreenPublisher = defineSingleton(app => new HomeScreenPublisher(app));
