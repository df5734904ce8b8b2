import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceIcon } from './DeviceIcon';
import { useDeviceStatus } from './useDeviceStatus';

/** A device's name and state. A press opens its detail screen. */
export function DeviceListRow({
  device,
  ...rowProps
}: { device: SmartDevice } & Pick<ListRowProps, 'control' | 'hasChevron'>) {
  const navigation = useAppNavigation();
  const { statusLine } = useDeviceStatus(device);
  return (
    <ListRow
      {...rowProps}
      leading={<DeviceIcon device={device} />}
      title={device.name}
      subtitle={statusLine}
      accessibilityLabel={`${device.name}, ${statusLine}`}
      onPress={() => navigation.navigate('SmartDevice', { ain: device.ain })}
    />
  );
}
