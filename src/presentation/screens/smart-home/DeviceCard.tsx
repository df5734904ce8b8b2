import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCapability } from '../../../domain/smart-home/smart-device';
import { AppText } from '../../components/AppText';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceBadges } from './DeviceConditions';
import { BlindButtons, MeterReadings, PercentSlider, PowerSwitch } from './DeviceControls';
import { DeviceIcon } from './DeviceIcon';
import { DeviceListRow } from './DeviceListRow';
import { PresetButton, TargetStepper } from './ThermostatControls';
import { useDeviceStatus } from './useDeviceStatus';
import { useDeviceControl, type DeviceControl } from './useSmartDevices';

function ThermostatCard({ device, isDisabled, onCommand }: DeviceControl) {
  const { t } = useTranslation();
  const [wasChanged, setWasChanged] = useState(false);
  useFocusEffect(useCallback(() => () => setWasChanged(false), []));
  const control: DeviceControl = {
    device,
    isDisabled,
    onCommand(command) {
      setWasChanged(true);
      onCommand(command);
    },
  };

  return (
    <SurfaceCard style={styles.card}>
      <DeviceListRow device={device} control={<PresetButton {...control} />} />
      <DeviceBadges device={device} style={styles.section} />
      <View style={styles.section}>
        <TargetStepper {...control} />
      </View>
      {(device.lock || wasChanged) && (
        <AppText variant="detail" color="secondaryText" isCentered style={styles.section}>
          {t(device.lock ? `smartHome.notices.${device.lock}` : 'smartHome.thermostat.delay')}
        </AppText>
      )}
    </SurfaceCard>
  );
}

function StandardCard(control: DeviceControl) {
  const { device } = control;
  const hasLargeText = useHasLargeText();
  const blindButtons = device.kind === 'blind' && <BlindButtons {...control} />;
  return (
    <SurfaceCard style={styles.card}>
      <DeviceListRow
        device={device}
        control={blindButtons ? !hasLargeText && blindButtons : <PowerSwitch {...control} />}
      />
      <DeviceBadges device={device} style={styles.section} />
      {hasLargeText && blindButtons && <View style={styles.section}>{blindButtons}</View>}
      {hasCapability(device, 'level') && (
        <View style={styles.slider}>
          <PercentSlider {...control} />
        </View>
      )}
      {device.kind === 'meter' && (
        <View style={styles.section}>
          <MeterReadings device={device} />
        </View>
      )}
    </SurfaceCard>
  );
}

/** Without controls, the badges fit beside the name at the normal text size. */
function UnreachableCard({ device }: DeviceControl) {
  const hasLargeText = useHasLargeText();
  return (
    <SurfaceCard style={styles.card}>
      <DeviceListRow
        device={device}
        control={!hasLargeText && <DeviceBadges device={device} style={styles.badgeColumn} />}
      />
      {hasLargeText && <DeviceBadges device={device} style={styles.section} />}
    </SurfaceCard>
  );
}

function HalfWidthCard(control: DeviceControl) {
  const { device } = control;
  const navigation = useAppNavigation();
  const { statusLine } = useDeviceStatus(device);
  return (
    <SurfaceCard style={styles.card}>
      <Touchable
        aria-label={`${device.name}, ${statusLine}`}
        onPress={() => navigation.navigate('SmartDevice', { ain: device.ain })}
        style={styles.halfWidthBody}
      >
        <DeviceIcon device={device} />
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.halfWidthTitle}>
          {device.name}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {statusLine}
        </AppText>
      </Touchable>
      <DeviceBadges device={device} style={styles.section} />
      <View style={styles.cornerControl}>
        <PowerSwitch {...control} />
      </View>
    </SurfaceCard>
  );
}

/** It reads its device from the cache itself, so one device's change renders only one card. */
export const DeviceCard = memo(function DeviceCardView({
  ain,
  isHalfWidth,
}: {
  ain: string;
  isHalfWidth: boolean;
}) {
  const control = useDeviceControl(ain);
  if (!control) {
    return null;
  }
  if (isHalfWidth) {
    return <HalfWidthCard {...control} />;
  }
  if (!control.device.present) {
    return <UnreachableCard {...control} />;
  }
  return control.device.kind === 'thermostat' ? (
    <ThermostatCard {...control} />
  ) : (
    <StandardCard {...control} />
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: 0, paddingVertical: 6, gap: 0 },
  section: { paddingHorizontal: SPACING.md, paddingBottom: 10 },
  badgeColumn: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end' },
  slider: { paddingHorizontal: SPACING.md },
  halfWidthBody: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  halfWidthTitle: { marginTop: SPACING.gap },
  cornerControl: { position: 'absolute', top: 14, right: SPACING.gap },
});
