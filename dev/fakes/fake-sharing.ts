import type { ShareSheet, UrlOpener } from '../../src/domain/platform/sharing';
import type { ActivityLog } from './activity-log';

export function createFakeShareSheet(activity: ActivityLog): ShareSheet {
  return {
    shareText: text => Promise.resolve(activity.recordActivity('share', text)),
    shareFile: ({ uri }) => Promise.resolve(activity.recordActivity('share', uri)),
  };
}

export function createFakeUrlOpener(activity: ActivityLog): UrlOpener {
  return {
    openUrl: url =>
      Promise.resolve(activity.recordActivity(url.startsWith('tel:') ? 'dial' : 'browser', url)),
  };
}
