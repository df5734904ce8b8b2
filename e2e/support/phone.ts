import type { Locator, Page } from '@playwright/test';
import type {} from '../../dev/preview/preview-handle';
import type { SampleRouterOptions } from '../../dev/sample-router';

/** The previewed phone, as a user operates it. */
export class Phone {
  constructor(
    private readonly page: Page,
    private readonly url: string,
  ) {}

  /** Opens the app. A second call is a relaunch. */
  async launch(query = ''): Promise<void> {
    await this.page.goto(`${this.url}/?framed&${query}`);
  }

  async addRouter(options?: SampleRouterOptions): Promise<void> {
    await this.page.evaluate(async value => (await window.preview).addSampleRouter(value), options);
  }

  async launchWithRouter(options?: SampleRouterOptions): Promise<void> {
    await this.launch();
    await this.addRouter(options);
    await this.page.getByRole('tablist').waitFor();
  }

  /** Runs one of the control panel's phone triggers. */
  async runTrigger(label: string): Promise<void> {
    await this.page.evaluate(
      async key => void (await (await window.preview).triggers[key]!()),
      label,
    );
  }

  listActivities(kind: string): Promise<string[]> {
    return this.page.evaluate(
      async value => (await window.preview).platform.activity.listTexts(value),
      kind,
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** The first visible element with this text. Screens under the top one stay mounted, but hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }
}
