import { useTranslation } from 'react-i18next';
import { hasCapability } from '../../../domain/smart-home/smart-device';
import { TIMED_MODES } from '../../../domain/smart-home/thermostat';
import { AppText } from '../../components/AppText';
import { CardTitle } from '../../components/CardTitle';
import { HeaderCard } from '../../components/HeaderCard';
import { RowGroup } from '../../components/RowGroup';
import { SurfaceCard } from '../../components/SurfaceCard';
import { joinDetails } from '../../hooks/useFormat';
import { DeviceNotices } from './DeviceConditions';
import { BlindButtons, MeterReadings, PercentSlider, PowerSwitch } from './DeviceControls';
import { DeviceIcon } from './DeviceIcon';
import { PresetRow, TargetStepper } from './ThermostatControls';
import { TimedModeRow } from './TimedModeRow';
import { useDeviceStatus } from './useDeviceStatus';
import type { DeviceControl } from './useSmartDevices';

function ThermostatSettings(control: DeviceControl) {
  const { t } = useTranslation();
  return (
    <>
      <SurfaceCard>
        <TargetStepper {...control} />
        {!control.isDisabled && (
          <AppText variant="detail" color="secondaryText" isCentered>
            {t('smartHome.thermostat.delay')}
          </AppText>
        )}
      </SurfaceCard>
      <RowGroup>
        <PresetRow {...control} />
        {TIMED_MODES.map(mode => (
          <TimedModeRow key={mode} mode={mode} {...control} />
        ))}
      </RowGroup>
    </>
  );
}

function LevelSettings(control: DeviceControl) {
  const { t } = useTranslation();
  const isBlind = control.device.kind === 'blind';
  return (
    <SurfaceCard>
      <CardTitle title={t(isBlind ? 'smartHome.details.position' : 'smartHome.details.brightness')}>
        {isBlind && <BlindButtons {...control} />}
      </CardTitle>
      <PercentSlider {...control} />
    </SurfaceCard>
  );
}

function DeviceSettings(control: DeviceControl) {
  const { device } = control;
  if (device.kind === 'thermostat') {
    return <ThermostatSettings {...control} />;
  }
  if (device.kind === 'meter') {
    return (
      <SurfaceCard>
        <MeterReadings device={device} />
      </SurfaceCard>
    );
  }
  return hasCapability(device, 'level') ? <LevelSettings {...control} /> : null;
}

/** The top of the detail screen: the state, what is wrong, and the controls. */
export function DeviceOverview(control: DeviceControl) {
  const { device } = control;
  const { stateText, scheduleText, groupText } = useDeviceStatus(device);
  return (
    <>
      <HeaderCard
        leading={<DeviceIcon device={device} size={56} />}
        title={stateText ?? device.name}
        subtitle={joinDetails(groupText, scheduleText ?? device.productName)}
        trailing={<PowerSwitch {...control} />}
      />
      <DeviceNotices device={device} />
      {device.present && <DeviceSettings {...control} />}
    </>
  );
}
