import type { TFunction } from 'i18next';
import { findDiversion, isCallBlock, type Diversion } from '../../../domain/diversions/diversion';
import { formatAppLink } from '../../../domain/links/app-link';
import { isGuestUnavailable } from '../../../domain/network/wifi-band';
import type { SwitchItem } from '../../../domain/widgets/widget';
import type { WidgetTile } from '../../../domain/widgets/widget-content';
import { formatMachineName } from '../../../i18n/format-machine-name';
import type { AppContext } from '../../app-context';
import { diversionsQuery, setDiversionEnabled } from '../../queries/diversions.query';
import { setMachineEnabled, voicemailQuery } from '../../queries/voicemail.query';
import { setGuestEnabled, wifiQuery } from '../../queries/wifi.query';
import { createSwitchControl } from './device-tile';

const LINK_TARGET_BY_TYPE = {
  guestWifi: 'guest-access',
  machine: 'voicemail',
  diversion: 'diversions',
} as const;

/** The cached state of guest WiFi, an answering machine or a diversion. */
interface RouterSwitch {
  routerId: string;
  item: SwitchItem;
  isOn: boolean;
  isUnavailable?: boolean;
  /** The rule behind an item of type `diversion`. */
  diversion?: Diversion;
}

function listGuestSwitches(app: AppContext, routerId: string): RouterSwitch[] {
  const bands = wifiQuery.getData(app, routerId) ?? [];
  return bands
    .filter(({ band }) => band === 'guest')
    .map(band => ({
      routerId,
      item: { type: 'guestWifi', title: app.i18n.t('widgets.guestWifi') },
      isOn: band.enabled,
      isUnavailable: isGuestUnavailable(band, bands),
    }));
}

function listMachineSwitches(app: AppContext, routerId: string) {
  const machines = voicemailQuery.getData(app, routerId)?.machines ?? [];
  return machines.map(machine => ({
    routerId,
    item: { type: 'machine', index: machine.index, title: formatMachineName(app.i18n.t, machine) },
    isOn: machine.enabled,
  })) satisfies RouterSwitch[];
}

/** The title is the rule's position, because its description holds names and numbers. */
function createDiversionSwitch(t: TFunction, diversion: Diversion): RouterSwitch {
  const { routerId, id, signature, enabled } = diversion;
  const title = t(isCallBlock(diversion) ? 'widgets.callBlock' : 'widgets.diversion', {
    position: id + 1,
  });
  return { routerId, item: { type: 'diversion', id, signature, title }, isOn: enabled, diversion };
}

export function listRouterSwitches(app: AppContext, routerId: string): RouterSwitch[] {
  const diversions = diversionsQuery.getData(app, routerId) ?? [];
  return [
    ...listGuestSwitches(app, routerId),
    ...listMachineSwitches(app, routerId),
    ...diversions.map(diversion => createDiversionSwitch(app.i18n.t, diversion)),
  ];
}

export function findRouterSwitch(
  app: AppContext,
  routerId: string,
  item: SwitchItem,
): RouterSwitch | undefined {
  switch (item.type) {
    case 'guestWifi':
      return listGuestSwitches(app, routerId)[0];
    case 'machine':
      return listMachineSwitches(app, routerId).find(machine => machine.item.index === item.index);
    case 'diversion': {
      const diversion = findDiversion(diversionsQuery.getData(app, routerId) ?? [], item);
      return diversion && createDiversionSwitch(app.i18n.t, diversion);
    }
  }
}

export function setRouterSwitch(
  app: AppContext,
  routerId: string,
  item: SwitchItem,
  enabled: boolean,
): Promise<void> {
  switch (item.type) {
    case 'guestWifi':
      return setGuestEnabled(app, routerId, enabled);
    case 'machine':
      return setMachineEnabled(app, routerId, { index: item.index, enabled });
    case 'diversion':
      return setDiversionEnabled(app, routerId, { diversion: item, enabled });
  }
}

export function formatSwitchLink(routerId: string, item: SwitchItem): string {
  return formatAppLink({ routerId, target: LINK_TARGET_BY_TYPE[item.type] });
}

export function createSwitchTile(
  t: TFunction,
  { routerId, item, isOn, isUnavailable }: RouterSwitch,
  itemIndex: number,
): WidgetTile {
  const tile = { title: item.title, url: formatSwitchLink(routerId, item) };
  if (isUnavailable) {
    return { ...tile, stateText: t('widgets.wifiOff'), subject: { kind: item.type, on: false } };
  }
  return {
    ...tile,
    stateText: t(isOn ? 'smartHome.state.on' : 'smartHome.state.off'),
    subject: { kind: item.type, on: isOn },
    control: createSwitchControl(t, { name: item.title, isOn, itemIndex }),
  };
}
