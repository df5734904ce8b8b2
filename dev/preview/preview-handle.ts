import type { AppContext } from '../../src/infrastructure/app-context';
import type { FakePlatform } from '../fakes/fake-platform';
import type { SampleRouterOptions } from '../sample-router';

/** How the control panel and the browser tests reach into the running app. */
export interface PreviewHandle {
  app: AppContext;
  platform: FakePlatform;
  /** What can happen to the phone, by button label. */
  triggers: Record<string, () => unknown>;
  addSampleRouter: (options?: SampleRouterOptions) => Promise<string>;
}

declare global {
  interface Window {
    preview: Promise<PreviewHandle>;
  }
}
