import { getFavoriteDevicesStore } from '../../../data/store/smart-home.store';
import { formatAppLink } from '../../../domain/links/app-link';
import type { AppShortcut } from '../../../domain/platform/widgets';
import type { AppContext } from '../../app-context';
import { smartDevicesQuery } from '../../queries/smart-devices.query';

const FIXED_SHORTCUTS = [
  { icon: 'missedCalls', target: 'missed-calls' },
  { icon: 'voicemail', target: 'voicemail' },
  { icon: 'guestQr', target: 'guest-access' },
] as const;

// Both systems show at most four shortcuts.
const MAX_SHORTCUT_COUNT = 4;

function listFavoriteShortcuts(app: AppContext, routerId: string): AppShortcut[] {
  const devices = smartDevicesQuery.getData(app, routerId) ?? [];
  return getFavoriteDevicesStore(app.storage, routerId)
    .getState()
    .flatMap(ain => devices.filter(device => device.ain === ain))
    .map(({ ain, name }) => ({
      icon: 'favorite',
      title: name,
      url: formatAppLink({ routerId, target: 'smart-device', itemId: ain }),
    }));
}

/** Returns the shortcuts of the default router. The last one is its earliest favourite device. */
export function listShortcuts(app: AppContext): AppShortcut[] {
  const routerId = app.routers.getState().find(router => router.isDefault)?.id;
  if (!routerId) {
    return [];
  }
  const fixedShortcuts = FIXED_SHORTCUTS.map(({ icon, target }) => ({
    icon,
    title: app.i18n.t(`widgets.shortcuts.${icon}`),
    url: formatAppLink({ routerId, target }),
  }));
  return [...fixedShortcuts, ...listFavoriteShortcuts(app, routerId)].slice(0, MAX_SHORTCUT_COUNT);
}
