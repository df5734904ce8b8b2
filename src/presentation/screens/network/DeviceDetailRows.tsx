import { useTranslation } from 'react-i18next';
import type { MonitoredDevice } from '../../../domain/network/device-list';
import { ValueRows } from '../../components/ValueRows';
import { joinDetails } from '../../hooks/useFormat';
import { useNetworkFormat } from './useNetworkFormat';

export function DeviceDetailRows({ device }: { device: MonitoredDevice }) {
  const { t } = useTranslation();
  const { formatConnection } = useNetworkFormat();
  const { isGuest, linkSpeedMbps, signalPercent: percent, wanAccess } = device;
  const accessTexts = {
    granted: t('network.device.allowed'),
    denied: t('network.devices.blocked'),
    unknown: '',
  };

  return (
    <ValueRows
      rows={[
        {
          label: t('network.device.connection'),
          value: joinDetails(formatConnection(device), isGuest && t('network.guest.title')),
        },
        {
          label: t('network.device.signal'),
          value: Boolean(percent) && t('network.device.signalValue', { percent }),
        },
        {
          label: t('network.device.linkSpeed'),
          value: Boolean(linkSpeedMbps) && `${linkSpeedMbps} ${t('network.traffic.megabits')}`,
        },
        { label: t('network.device.ip'), value: device.ip },
        { label: t('network.device.mac'), value: device.mac },
        { label: t('network.device.internetAccess'), value: accessTexts[wanAccess] },
      ]}
    />
  );
}
