import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonitoredDevice } from '../../../domain/network/device-list';
import { wakeDevice } from '../../../infrastructure/queries/hosts.query';
import { wifiClientsQuery } from '../../../infrastructure/queries/wifi.query';
import { ActionButton } from '../../components/ActionButton';
import { HeaderCard } from '../../components/HeaderCard';
import { MissingDeviceView } from '../../components/MissingDeviceView';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { StatusBadge } from '../../components/StatusBadge';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceDetailRows } from './DeviceDetailRows';
import { DeviceIcon, ICON_BY_DEVICE_CLASS, useDeviceClass } from './DeviceIcon';
import { DeviceIconSheet } from './DeviceIconSheet';
import { DeviceTrafficNotice } from './DeviceTrafficNotice';
import { TrafficCard } from './TrafficCard';
import { STATUS_POLLING, useMonitoredDevices } from './useMonitoredDevices';
import { useDeviceTraffic } from './useTraffic';

function DeviceTrafficCard({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const traffic = useDeviceTraffic();
  const history = traffic.data?.[mac];
  return history ? (
    <TrafficCard heading={t('network.traffic.oneDevice')} history={history} />
  ) : (
    <DeviceTrafficNotice traffic={traffic} mac={mac} />
  );
}

function DeviceDetails({ device }: { device: MonitoredDevice }) {
  const { t } = useTranslation();
  const deviceClass = useDeviceClass(device);
  const [isIconSheetOpen, setIsIconSheetOpen] = useState(false);
  const { active, mac } = device;
  useRouterQuery(wifiClientsQuery, { ...STATUS_POLLING, isEnabled: device.connection === 'wifi' });

  return (
    <>
      <HeaderCard
        leading={<DeviceIcon device={device} tone={active ? 'primary' : 'neutral'} size={56} />}
        title={device.name}
        subtitle={device.isThisPhone ? t('network.devices.thisPhone') : device.model}
        trailing={
          <StatusBadge
            label={t(active ? 'network.devices.online' : 'network.devices.offline')}
            tone={active ? 'success' : 'neutral'}
          />
        }
      />
      {active && mac !== '' && <DeviceTrafficCard mac={mac} />}
      <DeviceDetailRows device={device} />
      {mac !== '' && (
        <RowGroup>
          <SettingsRow
            icon={ICON_BY_DEVICE_CLASS[deviceClass]}
            title={t('network.icons.row')}
            subtitle={t(`network.icons.classes.${deviceClass}`)}
            onPress={() => setIsIconSheetOpen(true)}
          />
        </RowGroup>
      )}
      {isIconSheetOpen && (
        <DeviceIconSheet device={device} onClose={() => setIsIconSheetOpen(false)} />
      )}
    </>
  );
}

export function NetworkDeviceScreen({ route }: ScreenProps<'NetworkDevice'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const devices = useMonitoredDevices();
  const device = devices.data?.find(({ id }) => id === route.params.deviceId);
  const wake = useRouterMutation(wakeDevice, {
    successMessage: t('network.device.wakeSent'),
    onSuccess: () => void devices.refetch(),
  });
  // A sleeping computer can keep its LAN link, and is then listed as active.
  const canWake =
    device !== undefined && device.mac !== '' && (!device.active || device.connection === 'lan');

  return (
    <StackScreen
      title={t('common.device')}
      footer={
        canWake && (
          <ActionButton
            icon="power-settings-new"
            label={t('computers.wake.action')}
            variant={device.active ? 'text' : 'filled'}
            isDisabled={isOffline}
            isLoading={wake.isPending}
            onPress={() => wake.mutate(device.mac)}
          />
        )
      }
    >
      <ScrollContent onRefresh={devices.refetch}>
        <QueryContent query={devices}>
          {() => (device ? <DeviceDetails device={device} /> : <MissingDeviceView />)}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
