import { createAppLoader } from '../../src/infrastructure/start-app';
import { createFakePlatform } from '../fakes/fake-platform';
import { addSampleRouter } from '../sample-router';
import { createBrowserAudioPlatform } from './browser-audio-platform';
import { createBrowserFaxPlatform } from './browser-fax-platform';
import { createBrowserPhone } from './browser-phone';
import { createBrowserViewCapturePlatform } from './browser-view-capture-platform';
import { createPhoneTriggers } from './phone-triggers';
import type { PreviewHandle } from './preview-handle';

/** The preview's counterpart of index.js: it hands fakes to the app. */
export async function startPreview(query: URLSearchParams): Promise<PreviewHandle> {
  const platform = createFakePlatform(await createBrowserPhone(query));
  // `?link=<url>`, `?notification=<url>` and `?shortcut=<url>` are cold starts from these sources.
  platform.links.initialUrl = query.get('link') ?? undefined;
  platform.notificationTaps.initialUrl = query.get('notification') ?? undefined;
  platform.shortcutMenu.initialUrl = query.get('shortcut') ?? undefined;
  const loadApp = createAppLoader({
    ...platform,
    ...createBrowserAudioPlatform(platform),
    ...createBrowserFaxPlatform(platform),
    ...createBrowserViewCapturePlatform(platform),
  });
  const app = await loadApp();
  return {
    app,
    platform,
    addSampleRouter: options => addSampleRouter(app, options),
    triggers: createPhoneTriggers(app, platform),
  };
}
