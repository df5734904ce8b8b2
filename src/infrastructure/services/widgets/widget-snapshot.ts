import { startOfMinute } from 'date-fns/startOfMinute';
import { formatAppLink } from '../../../domain/links/app-link';
import type { Router } from '../../../domain/routers/router';
import { describeSmartDevice } from '../../../i18n/describe-smart-device';
import type { AppContext } from '../../app-context';
import { compareFavoritesFirst, listRankedDevices } from './ranked-devices';
import { findFetchProblem, getFetchTime } from './widget-resources';

function listSnapshotDevices(app: AppContext, { id: routerId, name, lastSeen }: Router) {
  const isOffline = findFetchProblem(app, routerId, ['devices']) !== undefined;
  // Whole minutes, so that an unchanged poll seldom rewrites the file.
  const updatedAt = startOfMinute(getFetchTime(app, routerId, ['devices']) ?? lastSeen).getTime();
  return listRankedDevices(app, routerId).map(device => ({
    id: `${routerId}/${device.ain}`,
    name: device.name,
    routerName: name,
    kind: device.kind,
    stateText: describeSmartDevice(app.i18n.t, app.i18n.language, device),
    isActive: device.present && device.on !== false && device.valveMode !== 'off',
    isFavorite: device.isFavorite,
    isOffline,
    updatedAt,
    link: formatAppLink({ routerId, target: 'smart-device', itemId: device.ain }),
  }));
}

/** The iOS widget extension decodes this format. It must hold no secret. */
export function createWidgetSnapshot(app: AppContext) {
  const devices = app.routers.getState().flatMap(router => listSnapshotDevices(app, router));
  return { version: 1, devices: devices.sort(compareFavoritesFirst) };
}
