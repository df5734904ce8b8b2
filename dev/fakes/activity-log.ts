import { createStore } from 'zustand/vanilla';

interface Activity {
  /** What the phone did: `notification`, `speech`, `share`, `dial` and so on. */
  kind: string;
  text: string;
}

/** What the fakes received, for tests and the preview's control panel. */
export class ActivityLog {
  readonly entries = createStore<Activity[]>(() => []);

  recordActivity(kind: string, text: string): void {
    this.entries.setState(entries => [...entries, { kind, text }], true);
  }

  listTexts(kind: string): string[] {
    return this.entries
      .getState()
      .filter(entry => entry.kind === kind)
      .map(entry => entry.text);
  }
}
