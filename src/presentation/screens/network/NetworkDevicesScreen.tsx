import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DEVICE_SORT_ORDERS,
  searchDevices,
  sortDevices,
  type DeviceSortOrder,
  type MonitoredDevice,
} from '../../../domain/network/device-list';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { NoResultsView } from '../../components/NoResultsView';
import { OptionSheet } from '../../components/OptionSheet';
import { RefreshErrorNotice } from '../../components/QueryContent';
import { SearchField } from '../../components/SearchField';
import { StackScreen } from '../../components/StackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceRow } from './DeviceRow';
import { DeviceTrafficNotice } from './DeviceTrafficNotice';
import { NoDevicesView } from './NoDevicesView';
import { TrafficCard } from './TrafficCard';
import { useMonitoredDevices } from './useMonitoredDevices';
import { useDeviceTraffic, useTotalTraffic } from './useTraffic';

const getDeviceId = (device: MonitoredDevice) => device.id;
const renderRow = (device: MonitoredDevice) => <DeviceRow device={device} />;

function TotalTrafficCard() {
  const { t } = useTranslation();
  return <TrafficCard history={useTotalTraffic().data} heading={t('network.traffic.allDevices')} />;
}

export function NetworkDevicesScreen({ route }: ScreenProps<'NetworkDevices'>) {
  const { t } = useTranslation();
  const traffic = useDeviceTraffic();
  const devices = useMonitoredDevices(traffic.data);
  const [query, setQuery] = useState('');
  const [chosenSortOrder, setChosenSortOrder] = useState<DeviceSortOrder>();
  const sortOrder = chosenSortOrder ?? (traffic.isUnsupported ? 'name' : 'traffic');
  const sortOrders = DEVICE_SORT_ORDERS.filter(
    order => order !== 'traffic' || !traffic.isUnsupported,
  );
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const shownDevices = useMemo(
    () => sortDevices(searchDevices(devices.data ?? [], query), sortOrder),
    [devices.data, query, sortOrder],
  );
  const getSection = useCallback(
    ({ active }: MonitoredDevice) =>
      t(active ? 'network.devices.online' : 'network.devices.offline'),
    [t],
  );

  const placeholder = devices.data?.length ? (
    <NoResultsView message={t('network.devices.noMatches')} />
  ) : (
    <NoDevicesView hosts={devices} />
  );

  return (
    <StackScreen
      title={t('network.devices.title')}
      action={
        <IconButton
          icon="sort"
          label={t('network.devices.sort')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      }
    >
      <GroupedList
        items={shownDevices}
        getKey={getDeviceId}
        getSection={getSection}
        renderRow={renderRow}
        placeholder={placeholder}
        scrollResetKey={sortOrder}
        onRefresh={() => Promise.all([devices.refetch(), traffic.refetch()])}
        header={
          <>
            <SearchField
              query={query}
              placeholder={t('network.devices.searchPlaceholder')}
              autoFocus={route.params?.focusesSearch}
              onChange={setQuery}
            />
            {devices.data && <RefreshErrorNotice query={devices} />}
            {query === '' && (
              <>
                <TotalTrafficCard />
                <DeviceTrafficNotice traffic={traffic} />
              </>
            )}
          </>
        }
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('network.devices.sort')}
          options={sortOrders.map(value => ({
            value,
            label: t(`network.devices.sortOrders.${value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={setChosenSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
