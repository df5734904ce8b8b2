import { useTranslation } from 'react-i18next';
import { sortDevices, type MonitoredDevice } from '../../../domain/network/device-list';
import { internetQuery } from '../../../infrastructure/queries/internet.query';
import { wifiClientsQuery, wifiQuery } from '../../../infrastructure/queries/wifi.query';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { TabScreen } from '../../components/TabScreen';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceRow } from './DeviceRow';
import { InternetCard } from './InternetCard';
import { NetworkActions } from './NetworkActions';
import { STATUS_POLLING, useMonitoredDevices } from './useMonitoredDevices';
import { useDeviceTraffic } from './useTraffic';
import { WifiRows } from './WifiRows';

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

export function NetworkScreen({ navigation }: ScreenProps<'Network'>) {
  const { t } = useTranslation();
  const internet = useRouterQuery(internetQuery, STATUS_POLLING);
  const wifi = useRouterQuery(wifiQuery, STATUS_POLLING);
  const traffic = useDeviceTraffic();
  const devices = useMonitoredDevices(traffic.data);
  const wifiClients = useRouterQuery(wifiClientsQuery, STATUS_POLLING);
  const refreshAll = () =>
    Promise.all([internet, wifi, devices, traffic, wifiClients].map(query => query.refetch()));
  const hasOnlyErrors = [internet, wifi, devices].every(query => query.error && !query.data);
  const hasRates = devices.data?.some(device => device.downKbps !== undefined);
  const deviceCount = devices.data?.length ?? 0;
  const showAllDevices = {
    label: t('network.devices.showAll', { deviceCount }),
    accessibilityLabel: t('network.devices.showAllLabel', { deviceCount }),
    onPress: () => navigation.navigate('NetworkDevices'),
  };

  return (
    <TabScreen
      title={t('network.title')}
      actions={
        <IconButton
          icon="search"
          label={t('network.devices.search')}
          onPress={() => navigation.navigate('NetworkDevices', { focusesSearch: true })}
        />
      }
    >
      <ScrollContent onRefresh={refreshAll}>
        {hasOnlyErrors ? (
          <ErrorView
            error={devices.error}
            isRetrying={wifi.isFetching}
            onRetry={() => void refreshAll()}
          />
        ) : (
          <>
            <InternetCard internet={internet} />
            <NetworkActions />
            <SectionTitle title={t('network.wifi.title')} />
            <QueryContent query={wifi} rowCount={3}>
              {bands => <WifiRows bands={bands} devices={devices.data ?? []} />}
            </QueryContent>
            <SectionTitle
              title={t(hasRates ? 'network.devices.busiest' : 'network.devices.title')}
              action={deviceCount > 0 ? showAllDevices : undefined}
            />
            <QueryContent query={devices} rowCount={3}>
              {data => <BusiestDevices devices={data} />}
            </QueryContent>
          </>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
