import { useTranslation } from 'react-i18next';
import { countBandDevices, type MonitoredDevice } from '../../../domain/network/device-list';
import { isGuestUnavailable, type WifiBand } from '../../../domain/network/wifi-band';
import { wifiClientsQuery, wifiQuery } from '../../../infrastructure/queries/wifi.query';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';
import { STATUS_POLLING, useMonitoredDevices } from './useMonitoredDevices';
import { useNetworkFormat } from './useNetworkFormat';
import { WifiSwitch } from './WifiSwitch';

function WifiRows({ bands, devices }: { bands: WifiBand[]; devices: MonitoredDevice[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatBandName } = useNetworkFormat();

  function describeBand(band: WifiBand): string {
    if (isGuestUnavailable(band, bands)) {
      return t('network.wifi.needsRadio');
    }
    const deviceCount = countBandDevices(devices, band);
    return band.enabled
      ? joinDetails(band.ssid, deviceCount > 0 && t('common.deviceCount', { count: deviceCount }))
      : t('network.wifi.off');
  }

  if (bands.length === 0) {
    return <NoticeCard icon="wifi-off" message={t('network.wifi.none')} />;
  }
  return (
    <RowGroup>
      {bands.map(band => {
        const isGuest = band.band === 'guest';
        return (
          <ListRow
            key={band.instance}
            leading={
              <IconBadge
                name={isGuest ? 'group' : 'wifi'}
                tone={band.enabled ? 'primary' : 'neutral'}
              />
            }
            title={formatBandName(band, bands)}
            subtitle={describeBand(band)}
            control={<WifiSwitch band={band} bands={bands} />}
            onPress={isGuest ? () => navigation.navigate('GuestAccess') : undefined}
          />
        );
      })}
    </RowGroup>
  );
}

export function WifiSection() {
  const { t } = useTranslation();
  const wifi = useRouterQuery(wifiQuery);
  const devices = useMonitoredDevices();
  useRouterQuery(wifiClientsQuery, STATUS_POLLING);

  return (
    <>
      <SectionTitle title={t('network.wifi.title')} />
      <QueryContent query={wifi} rowCount={3}>
        {bands => <WifiRows bands={bands} devices={devices.data ?? []} />}
      </QueryContent>
    </>
  );
}
