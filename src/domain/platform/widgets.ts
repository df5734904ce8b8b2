import type { Widget } from '../widgets/widget';
import type { WidgetContent } from '../widgets/widget-content';
import type { LinkSource } from './links';

/** Android's home screen. On iOS it lists no widget. */
export interface WidgetHost {
  listWidgets(): Promise<Widget[]>;
  drawWidget(widget: Widget, content: WidgetContent): Promise<void>;
}

export interface AppShortcut {
  url: string;
  title: string;
  icon: 'missedCalls' | 'voicemail' | 'guestQr' | 'favorite';
}

/** The menu of the app's icon. It reports the URL of a chosen shortcut. */
export interface ShortcutMenu extends LinkSource {
  replaceShortcuts(shortcuts: AppShortcut[]): Promise<void>;
}

export interface WidgetsPlatform {
  widgetHost: WidgetHost;
  /** The file from which the iOS widget extension draws. */
  widgetSnapshot: { write(json: string): Promise<void> };
  shortcutMenu: ShortcutMenu;
}
