import { useTranslation } from 'react-i18next';
import { countBandDevices, type MonitoredDevice } from '../../../domain/network/device-list';
import { isGuestUnavailable, type WifiBand } from '../../../domain/network/wifi-band';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { joinDetails } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useNetworkFormat } from './useNetworkFormat';
import { WifiSwitch } from './WifiSwitch';

export function WifiRows({ bands, devices }: { bands: WifiBand[]; devices: MonitoredDevice[] }) {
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
