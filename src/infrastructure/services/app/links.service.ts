import { createStore } from 'zustand/vanilla';
import { ignoreFailure } from '../../../domain/errors';
import { parseAppLink, type AppLink } from '../../../domain/links/app-link';
import type { Platform } from '../../../domain/platform/platform';
import { defineSingleton, type AppContext } from '../../app-context';

/** Holds a link until the navigator has shown it. A link can arrive before any screen exists. */
export const getPendingLinkStore = defineSingleton(() =>
  createStore<{ link: AppLink | undefined }>(() => ({ link: undefined })),
);

export function openAppLink(app: AppContext, link: AppLink): void {
  getPendingLinkStore(app).setState({ link });
}

function openUrl(app: AppContext, url: string | undefined): void {
  const link = url && parseAppLink(url);
  if (link) {
    openAppLink(app, link);
  }
}

const listLinkSources = (platform: Platform) => [
  platform.links,
  platform.notificationTaps,
  platform.shortcutMenu,
];

/** On a cold start, iOS can report a notification tap before the app has loaded. */
export function subscribeToLinks(platform: Platform, loadApp: () => Promise<AppContext>): void {
  for (const source of listLinkSources(platform)) {
    source.subscribe(url => void ignoreFailure(loadApp().then(app => openUrl(app, url))));
  }
}

/** Call it for each new window: on Android, the process can be older than the window. */
export async function openInitialLink(app: AppContext): Promise<void> {
  await Promise.allSettled(
    listLinkSources(app.platform).map(async source => openUrl(app, await source.getInitialUrl())),
  );
}
