import { useTranslation } from 'react-i18next';
import type { NetDevice } from '../../../domain/network/net-device';
import { EmptyView } from '../../components/EmptyView';
import { QueryPlaceholder } from '../../components/QueryContent';

interface NoDevicesViewProps {
  hosts: { data: NetDevice[] | undefined; error: Error | null; refetch: () => Promise<unknown> };
}

/** Stands in for a device list that is loading, has failed or is empty. */
export function NoDevicesView({ hosts }: NoDevicesViewProps) {
  const { t } = useTranslation();
  return hosts.data ? (
    <EmptyView
      icon="devices"
      title={t('network.devices.empty.title')}
      message={t('network.devices.empty.message')}
    />
  ) : (
    <QueryPlaceholder query={hosts} />
  );
}
