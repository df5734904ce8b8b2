import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PERCENT_STEP, type BlindDirection } from '../../../domain/smart-home/device-command';
import { hasCapability, type SmartDevice } from '../../../domain/smart-home/smart-device';
import { formatEnergy } from '../../../i18n/format-measurement';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { StatFigures } from '../../components/StatFigures';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { ValueSlider } from '../../components/ValueSlider';
import { SPACING } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import type { DeviceControl } from './useSmartDevices';

const BLIND_BUTTONS: { direction: BlindDirection; icon: IconName }[] = [
  { direction: 'up', icon: 'expand-less' },
  { direction: 'stop', icon: 'stop' },
  { direction: 'down', icon: 'expand-more' },
];

// At the left end, an unknown value would look like 0.
const UNKNOWN_SLIDER_PERCENT = 50;

export function BlindButtons({ device: { ain, name }, isDisabled, onCommand }: DeviceControl) {
  const { t } = useTranslation();
  const { haptics } = useApp().platform;
  return (
    <View style={styles.buttons}>
      {BLIND_BUTTONS.map(({ direction, icon }) => (
        <IconButton
          key={direction}
          icon={icon}
          label={t(`smartHome.blind.${direction}`, { name })}
          isTinted
          isDisabled={isDisabled}
          onPress={() => {
            haptics.triggerSelection();
            onCommand({ ain, type: 'move', direction });
          }}
        />
      ))}
    </View>
  );
}

/** Renders nothing for a device that cannot be switched or reached. */
export function PowerSwitch({ device, isDisabled, onCommand }: DeviceControl) {
  return device.present && hasCapability(device, 'onOff') ? (
    <ToggleSwitch
      label={device.name}
      isOn={device.on ?? false}
      isDisabled={isDisabled}
      onChange={on => onCommand({ ain: device.ain, type: 'switch', on })}
    />
  ) : null;
}

/** Sets a lamp's brightness or a blind's position. */
export function PercentSlider({ device, isDisabled, onCommand }: DeviceControl) {
  const { t } = useTranslation();
  const { ain, name } = device;
  const isBlind = device.kind === 'blind';
  const type = isBlind ? 'position' : 'level';
  const lampColor = device.on === false ? 'neutral' : 'accent';

  function changePercent(percent: number) {
    // The router keeps the level and the on/off state apart.
    if (device.on === false && percent > 0) {
      onCommand({ ain, type: 'switch', on: true });
    }
    onCommand({ ain, type, percent });
  }

  return (
    <ValueSlider
      label={t(isBlind ? 'smartHome.blind.position' : 'smartHome.brightness', { name })}
      value={device[type] ?? UNKNOWN_SLIDER_PERCENT}
      isIndeterminate={device[type] === undefined}
      maximumValue={100}
      step={PERCENT_STEP}
      color={isBlind ? 'primary' : lampColor}
      isDisabled={isDisabled}
      onValueChange={changePercent}
    />
  );
}

export function MeterReadings({ device: { energyWh, gridExport } }: { device: SmartDevice }) {
  const { t, i18n } = useTranslation();
  const createFigure = (name: 'reading' | 'exported', wattHours: number | undefined) => ({
    label: t(`smartHome.meter.${name}`),
    value: wattHours === undefined ? '–' : formatEnergy(i18n.language, wattHours),
  });
  const exportFigures = gridExport ? [createFigure('exported', gridExport.energyWh)] : [];
  return <StatFigures figures={[createFigure('reading', energyWh), ...exportFigures]} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACING.xs } });
