import { createStore } from 'zustand/vanilla';
import type {
  AppShortcut,
  ShortcutMenu,
  WidgetHost,
  WidgetsPlatform,
} from '../../src/domain/platform/widgets';
import type { Widget, WidgetKind } from '../../src/domain/widgets/widget';
import type { WidgetContent } from '../../src/domain/widgets/widget-content';
import { FakeLinkSource } from './fake-links';
import type { FakeContext } from './fake-phone';

class FakeWidgetHost implements WidgetHost {
  /** What this process drew for each widget id, oldest first. */
  readonly drawings = createStore<Record<number, WidgetContent[]>>(() => ({}));

  /** `kindsById` outlives a relaunch, as the home screen does. */
  constructor(private readonly kindsById: Map<string, string>) {}

  addWidget(kind: WidgetKind): Widget {
    const id = this.kindsById.size + 1;
    this.kindsById.set(String(id), kind);
    return { id, kind };
  }

  listWidgets(): Promise<Widget[]> {
    return Promise.resolve(
      [...this.kindsById].map(([id, kind]) => ({ id: Number(id), kind: kind as WidgetKind })),
    );
  }

  drawWidget(widget: Widget, content: WidgetContent): Promise<void> {
    this.drawings.setState({ [widget.id]: [...this.listDrawings(widget), content] });
    return Promise.resolve();
  }

  listDrawings({ id }: Widget): WidgetContent[] {
    return this.drawings.getState()[id] ?? [];
  }
}

class FakeWidgetSnapshot {
  readonly writtenTexts: string[] = [];

  write(json: string): Promise<void> {
    this.writtenTexts.push(json);
    return Promise.resolve();
  }
}

class FakeShortcutMenu extends FakeLinkSource implements ShortcutMenu {
  shortcuts: AppShortcut[] = [];

  replaceShortcuts(shortcuts: AppShortcut[]): Promise<void> {
    this.shortcuts = shortcuts;
    return Promise.resolve();
  }
}

export function createFakeWidgetsPlatform({ openMap }: FakeContext) {
  return {
    widgetHost: new FakeWidgetHost(openMap('widgets')),
    widgetSnapshot: new FakeWidgetSnapshot(),
    shortcutMenu: new FakeShortcutMenu(),
  } satisfies WidgetsPlatform;
}
