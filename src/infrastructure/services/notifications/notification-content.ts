import type { CallEntry } from '../../../domain/calls/call';
import { formatAppLink, type AppLink } from '../../../domain/links/app-link';
import type { CallEventKind, ConnectionProblem } from '../../../domain/notifications/delivery-log';
import type { LocalNotification } from '../../../domain/platform/notifications';
import { getRouterPrefix } from '../../../domain/routers/router';
import type { AppContext } from '../../app-context';
import { identifyCaller } from '../phonebook/caller-lookup.service';
import { formatCallerNumber } from '../phonebook/caller-number';

type Party = Pick<CallEntry, 'routerId' | 'number' | 'name'>;

function getChannel(app: AppContext, id: CallEventKind | 'ringing' | 'connection' | 'monitor') {
  return { id, name: app.i18n.t(`notifications.channels.${id}`) };
}

/** Returns the name, or the number with its town, and the router's name if there are several. */
function listCallerDetails(app: AppContext, { routerId, number, name }: Party): string[] {
  const caller = identifyCaller(app, routerId, number);
  const knownName = caller.name ?? name;
  return [
    knownName ?? formatCallerNumber(app, routerId, number),
    ...(!knownName && caller.city ? [caller.city] : []),
    ...(app.routers.getState().length > 1 ? [app.routers.getRouter(routerId).name] : []),
  ];
}

function getCallLink({ routerId, voicemailId, faxId, number }: CallEntry): AppLink {
  if (voicemailId) {
    return { routerId, target: 'voicemail', itemId: voicemailId };
  }
  if (faxId) {
    return { routerId, target: 'fax', itemId: faxId };
  }
  return number ? { routerId, target: 'caller', itemId: number } : { routerId, target: 'calls' };
}

/** All events of a call share one id, so its voicemail replaces its missed call. */
export function createCallNotification(
  app: AppContext,
  call: CallEntry,
  eventKind: CallEventKind,
): LocalNotification {
  const timeOfDay = call.date.slice(11, 16);
  return {
    id: `${getRouterPrefix(call.routerId)}call/${call.id}`,
    channel: getChannel(app, eventKind),
    title: app.i18n.t(`notifications.titles.${eventKind}`),
    body: [...listCallerDetails(app, call), timeOfDay].join(' · '),
    url: formatAppLink(getCallLink(call)),
  };
}

export function createRingingNotification(
  app: AppContext,
  { id, ...party }: Party & { id: string },
): LocalNotification {
  return {
    id,
    channel: getChannel(app, 'ringing'),
    title: app.i18n.t('callMonitor.banner.ringing'),
    body: listCallerDetails(app, party).join(' · '),
    url: formatAppLink({ routerId: party.routerId, target: 'live-calls' }),
  };
}

export function getProblemNotificationId(routerId: string): string {
  return `${getRouterPrefix(routerId)}connection`;
}

export function createProblemNotification(
  app: AppContext,
  routerId: string,
  problem: ConnectionProblem,
): LocalNotification {
  const { t } = app.i18n;
  return {
    id: getProblemNotificationId(routerId),
    channel: getChannel(app, 'connection'),
    title: t(`notifications.${problem}.title`),
    body: t(`notifications.${problem}.body`, { router: app.routers.getRouter(routerId).name }),
    url: formatAppLink({ routerId, target: 'calls' }),
  };
}

export function createMonitorNotification(app: AppContext, routerId: string): LocalNotification {
  return {
    id: 'monitor',
    channel: getChannel(app, 'monitor'),
    title: app.i18n.t('notifications.monitor.title'),
    body: app.i18n.t('notifications.monitor.body'),
    url: formatAppLink({ routerId, target: 'live-calls' }),
  };
}
