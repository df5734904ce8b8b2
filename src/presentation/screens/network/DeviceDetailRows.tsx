import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonitoredDevice } from '../../../domain/network/device-list';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../hooks/useFormat';
import { useNetworkFormat } from './useNetworkFormat';

/** A card of labels and selectable values. What the router does not report is left out. */
export function DeviceDetailRows({ device }: { device: MonitoredDevice }) {
  const { t } = useTranslation();
  const { formatConnection } = useNetworkFormat();
  const { isGuest, linkSpeedMbps, signalPercent: percent, wanAccess } = device;
  const accessTexts = {
    granted: t('network.device.allowed'),
    denied: t('network.devices.blocked'),
    unknown: '',
  };
  const details = [
    {
      name: 'connection',
      value: joinDetails(formatConnection(device), isGuest && t('network.guest.title')),
    },
    { name: 'signal', value: percent && t('network.device.signalValue', { percent }) },
    {
      name: 'linkSpeed',
      value: linkSpeedMbps && `${linkSpeedMbps} ${t('network.traffic.megabits')}`,
    },
    { name: 'ip', value: device.ip },
    { name: 'mac', value: device.mac },
    { name: 'internetAccess', value: accessTexts[wanAccess] },
  ] as const;

  return (
    <RowGroup>
      {details
        .filter(({ value }) => value)
        .map(({ name, value }) => (
          <View key={name} accessible style={styles.row}>
            <AppText color="secondaryText">{t(`network.device.${name}`)}</AppText>
            <AppText variant="bodyMedium" selectable>
              {value}
            </AppText>
          </View>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
