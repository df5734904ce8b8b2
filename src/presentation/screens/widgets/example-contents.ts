import type { i18n as I18n } from 'i18next';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import type { WidgetKind } from '../../../domain/widgets/widget';
import type { WidgetContent, WidgetTile } from '../../../domain/widgets/widget-content';
import { createCallCounters } from '../../../infrastructure/services/widgets/call-counters';
import { createDeviceTile } from '../../../infrastructure/services/widgets/device-tile';
import { createSwitchTile } from '../../../infrastructure/services/widgets/router-switches';

const BASE_DEVICE: Omit<SmartDevice, 'name' | 'kind'> = {
  ain: '',
  routerId: '',
  productName: '',
  capabilities: ['onOff'],
  present: true,
  isTransmitting: false,
  isBatteryLow: false,
};

const DEVICE_STATES = {
  thermostat: { kind: 'thermostat', tempC: 20.5, targetC: 21.5 },
  socket: { kind: 'socket', on: true, powerW: 412 },
  lamp: { kind: 'lamp', on: true, level: 70 },
  idleSocket: { kind: 'socket', on: false },
} as const;

/** Returns what the pictures of the help screen show. iOS widgets have no controls. */
export function createExampleContents(
  i18n: I18n,
  hasControls: boolean,
): Record<WidgetKind, WidgetContent> {
  const { t } = i18n;
  const status = { timeText: '9:30', refreshLabel: t('common.refresh') };

  function createTile(key: keyof typeof DEVICE_STATES): WidgetTile {
    const name = t(`widgets.help.examples.${key}`);
    const tile = createDeviceTile(i18n, { ...BASE_DEVICE, ...DEVICE_STATES[key], name }, 0);
    return hasControls ? tile : { ...tile, control: undefined };
  }

  const guestItem = { type: 'guestWifi', title: t('widgets.guestWifi') } as const;
  const guestTile = createSwitchTile(t, { routerId: '', item: guestItem, isOn: true }, 0);
  const tiles = [createTile('socket'), createTile('lamp'), createTile('idleSocket')];
  const counters = createCallCounters(t, '', { missedCallCount: 3, voicemailCount: 2 });
  return {
    device: { layout: 'tile', tile: createTile(hasControls ? 'thermostat' : 'lamp'), status },
    deviceList: { layout: 'list', tiles, status },
    calls: { layout: 'counters', counters, status },
    switch: { layout: 'tile', tile: guestTile, status },
  };
}
