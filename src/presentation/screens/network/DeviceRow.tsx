import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { MonitoredDevice } from '../../../domain/network/device-list';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceIcon } from './DeviceIcon';
import { useNetworkFormat } from './useNetworkFormat';

function DeviceRowView({ device }: { device: MonitoredDevice }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatConnection, formatRate } = useNetworkFormat();
  const hasLargeText = useHasLargeText();
  const { name, active, downKbps, upKbps = 0 } = device;
  const isBlocked = device.wanAccess === 'denied';
  const rates =
    downKbps === undefined ? undefined : { down: formatRate(downKbps), up: formatRate(upKbps) };
  const subtitle = joinDetails(
    device.isThisPhone && t('network.devices.thisPhone'),
    device.isGuest && t('network.devices.guest'),
    formatConnection(device),
    // Beside the rates there is no room for the address.
    !rates && (device.ip || device.mac),
  );
  const accessibilityLabel = [
    name,
    t(active ? 'network.devices.online' : 'network.devices.offline'),
    isBlocked && t('network.devices.blocked'),
    subtitle,
    rates && `${t('network.traffic.download')} ${rates.down}`,
    rates && `${t('network.traffic.upload')} ${rates.up}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ListRow
      accessibilityLabel={accessibilityLabel}
      leading={<DeviceIcon device={device} tone={active ? 'primary' : 'neutral'} />}
      title={name}
      subtitle={subtitle}
      maxLineCount={1}
      trailing={
        <>
          {isBlocked && <StatusBadge label={t('network.devices.blocked')} tone="error" />}
          {rates && (
            <View style={!hasLargeText && styles.rates}>
              <AppText variant="label">{`↓ ${rates.down}`}</AppText>
              <AppText variant="detail" color="secondaryText">{`↑ ${rates.up}`}</AppText>
            </View>
          )}
        </>
      }
      onPress={() => navigation.navigate('NetworkDevice', { deviceId: device.id })}
    />
  );
}

// Each rate update creates new device objects, so their fields are compared.
export const DeviceRow = memo(DeviceRowView, (previous, next) =>
  shallow(previous.device, next.device),
);

const styles = StyleSheet.create({ rates: { alignItems: 'flex-end' } });
