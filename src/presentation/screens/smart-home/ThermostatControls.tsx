import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTarget } from '../../../domain/smart-home/smart-device';
import { listPresets, stepTarget } from '../../../domain/smart-home/thermostat';
import { describeTarget } from '../../../i18n/describe-smart-device';
import { formatCelsius } from '../../../i18n/format-measurement';
import type { LabeledAction } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { ValueStepper } from '../../components/ValueStepper';
import { useApp } from '../../hooks/useApp';
import type { DeviceControl } from './useSmartDevices';

const PRESET_ICONS = {
  off: 'power-settings-new',
  eco: 'bedtime',
  comfort: 'wb-sunny',
  on: 'whatshot',
} as const;

export function TargetStepper({ device, isDisabled, onCommand }: DeviceControl) {
  const { t, i18n } = useTranslation();
  const { haptics } = useApp().platform;
  const target = getTarget(device);

  function createStep(name: 'increase' | 'decrease', direction: 1 | -1): LabeledAction {
    const nextTarget = stepTarget(target, direction, device.thermostat?.comfortTarget);
    return {
      label: t(`smartHome.thermostat.${name}`, { name: device.name }),
      isDisabled: isDisabled || nextTarget === undefined,
      onPress() {
        if (nextTarget !== undefined) {
          haptics.triggerSelection();
          onCommand({ ain: device.ain, type: 'target', target: nextTarget });
        }
      },
    };
  }

  return (
    <ValueStepper
      valueText={target === undefined ? '–' : describeTarget(t, i18n.language, target)}
      decrement={createStep('decrease', -1)}
      increment={createStep('increase', 1)}
    />
  );
}

function PresetSheet({ device, onCommand, onClose }: DeviceControl & { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const options = listPresets(device.thermostat).map(({ name, target }) => ({
    value: target,
    icon: PRESET_ICONS[name],
    label: t(`smartHome.presets.${name}`),
    description:
      typeof target === 'number'
        ? formatCelsius(i18n.language, target)
        : t(`smartHome.presets.${target}Description`),
  }));
  return (
    <OptionSheet
      title={device.name}
      options={options}
      selectedValue={getTarget(device)}
      onSelect={target => target && onCommand({ ain: device.ain, type: 'target', target })}
      onClose={onClose}
    />
  );
}

/** Opens the presets from a card. */
export function PresetButton(control: DeviceControl) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="power-settings-new"
        label={t('smartHome.thermostat.choosePreset', { name: control.device.name })}
        color="secondaryText"
        isDisabled={control.isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PresetSheet {...control} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Opens the presets from the detail screen. */
export function PresetRow(control: DeviceControl) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const presets = listPresets(control.device.thermostat);
  const preset = presets.find(({ target }) => target === getTarget(control.device));
  return (
    <>
      <SettingsRow
        icon={preset ? PRESET_ICONS[preset.name] : 'tune'}
        title={t('smartHome.presets.title')}
        subtitle={t(`smartHome.presets.${preset?.name ?? 'custom'}`)}
        isDisabled={control.isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PresetSheet {...control} onClose={() => setIsOpen(false)} />}
    </>
  );
}
