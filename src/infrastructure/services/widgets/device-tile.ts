import type { i18n as I18n, TFunction } from 'i18next';
import { formatAppLink } from '../../../domain/links/app-link';
import {
  acceptsCommands,
  getTarget,
  hasCapability,
  type SmartDevice,
} from '../../../domain/smart-home/smart-device';
import { stepTarget } from '../../../domain/smart-home/thermostat';
import type {
  WidgetButton,
  WidgetControl,
  WidgetTile,
} from '../../../domain/widgets/widget-content';
import { describeSmartDevice } from '../../../i18n/describe-smart-device';

export function createSwitchControl(
  t: TFunction,
  { name, isOn, itemIndex }: { name: string; isOn: boolean; itemIndex: number },
): WidgetControl {
  return {
    type: 'switch',
    isOn,
    label: t(isOn ? 'widgets.switchOff' : 'widgets.switchOn', { name }),
    tap: { type: 'switch', itemIndex, on: !isOn },
  };
}

/** Leaves out the unit's letter, for which a stepper has no room. */
function formatTarget({ t, language }: I18n, device: SmartDevice): string {
  if (device.valveMode) {
    return t(`smartHome.presets.${device.valveMode}`);
  }
  return device.targetC === undefined ? '–' : `${device.targetC.toLocaleString(language)}°`;
}

function createStepper(i18n: I18n, device: SmartDevice, itemIndex: number): WidgetControl {
  function createButton(symbol: 'decrease' | 'increase', direction: 1 | -1): WidgetButton {
    const target = stepTarget(getTarget(device), direction, device.thermostat?.comfortTarget);
    return {
      symbol,
      label: i18n.t(`smartHome.thermostat.${symbol}`, { name: device.name }),
      tap: target === undefined ? undefined : { type: 'target', itemIndex, target },
    };
  }
  return {
    type: 'stepper',
    valueText: formatTarget(i18n, device),
    buttons: [createButton('decrease', -1), createButton('increase', 1)],
  };
}

function createBlindButtons(t: TFunction, name: string, itemIndex: number): WidgetControl {
  return {
    type: 'buttons',
    buttons: (['up', 'stop', 'down'] as const).map(direction => ({
      symbol: direction,
      label: t(`smartHome.blind.${direction}`, { name }),
      tap: { type: 'move', itemIndex, direction },
    })),
  };
}

function createControl(
  i18n: I18n,
  device: SmartDevice,
  itemIndex: number,
): WidgetControl | undefined {
  if (!acceptsCommands(device)) {
    return undefined;
  }
  if (device.kind === 'thermostat') {
    return createStepper(i18n, device, itemIndex);
  }
  if (device.kind === 'blind') {
    return createBlindButtons(i18n.t, device.name, itemIndex);
  }
  return hasCapability(device, 'onOff')
    ? createSwitchControl(i18n.t, { name: device.name, isOn: device.on === true, itemIndex })
    : undefined;
}

export function createDeviceTile(i18n: I18n, device: SmartDevice, itemIndex: number): WidgetTile {
  const { routerId, ain, kind, present, on, valveMode, detection } = device;
  const control = createControl(i18n, device, itemIndex);
  // A stepper already shows the target.
  const describedDevice =
    control?.type === 'stepper' ? { ...device, targetC: undefined, valveMode: undefined } : device;
  return {
    title: device.name,
    stateText: describeSmartDevice(i18n.t, i18n.language, describedDevice),
    subject: { kind, present, on, valveMode, detection },
    url: formatAppLink({ routerId, target: 'smart-device', itemId: ain }),
    control,
  };
}
