import { useTranslation } from 'react-i18next';
import { sortDevices, type MonitoredDevice } from '../../../domain/network/device-list';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceRow } from './DeviceRow';
import { useMonitoredDevices } from './useMonitoredDevices';
import { useDeviceTraffic } from './useTraffic';

const SHOWN_DEVICE_COUNT = 5;

function BusiestDevices({ devices }: { devices: MonitoredDevice[] }) {
  const { t } = useTranslation();
  if (devices.length === 0) {
    return <NoticeCard message={t('network.devices.empty.message')} />;
  }
  return (
    <RowGroup>
      {sortDevices(devices, 'traffic')
        .slice(0, SHOWN_DEVICE_COUNT)
        .map(device => (
          <DeviceRow key={device.id} device={device} />
        ))}
    </RowGroup>
  );
}

export function BusiestDevicesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const devices = useMonitoredDevices(useDeviceTraffic().data);
  const hasRates = devices.data?.some(device => device.downKbps !== undefined);
  const deviceCount = devices.data?.length ?? 0;
  const showAllDevices = {
    label: t('network.devices.showAll', { deviceCount }),
    accessibilityLabel: t('network.devices.showAllLabel', { deviceCount }),
    onPress: () => navigation.navigate('NetworkDevices'),
  };

  return (
    <>
      <SectionTitle
        title={t(hasRates ? 'network.devices.busiest' : 'network.devices.title')}
        action={deviceCount > 0 ? showAllDevices : undefined}
      />
      <QueryContent query={devices} rowCount={3}>
        {data => <BusiestDevices devices={data} />}
      </QueryContent>
    </>
  );
}
