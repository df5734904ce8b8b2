import { initializeApp } from '../../src/infrastructure/initialize-app';
import { createFakePlatform } from '../fakes/fake-platform';
import { addSampleRouter } from '../sample-router';
import { createBrowserAudioPlatform } from './browser-audio-platform';
import { createBrowserFaxPlatform } from './browser-fax-platform';
import { createBrowserPhone } from './browser-phone';
import { createBrowserViewCapturePlatform } from './browser-view-capture-platform';
import type { PreviewHandle } from './preview-handle';

/** The preview's counterpart of index.js: it hands fakes to the app. */
export async function startPreview(query: URLSearchParams): Promise<PreviewHandle> {
  const platform = createFakePlatform(await createBrowserPhone(query));
  const app = await initializeApp({
    ...platform,
    ...createBrowserAudioPlatform(platform),
    ...createBrowserFaxPlatform(platform),
    ...createBrowserViewCapturePlatform(platform),
  });
  return {
    app,
    platform,
    addSampleRouter: options => addSampleRouter(app, options),
    triggers: {
      'Add the sample router': () => addSampleRouter(app),
      'Leave and reopen the app': () => {
        platform.lifecycle.setForeground(false);
        platform.lifecycle.setForeground(true);
      },
    },
  };
}
