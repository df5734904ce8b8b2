import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { countBandDevices } from '../../../domain/network/device-list';
import type { GuestAccess } from '../../../domain/network/guest-access';
import { isGuestUnavailable, type WifiBand } from '../../../domain/network/wifi-band';
import { guestAccessQuery } from '../../../infrastructure/queries/guest-access.query';
import { hostsQuery } from '../../../infrastructure/queries/hosts.query';
import { wifiQuery } from '../../../infrastructure/queries/wifi.query';
import { shareViewImage } from '../../../infrastructure/services/app/view-sharing.service';
import { ActionButton } from '../../components/ActionButton';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { GuestPasswordRow } from './GuestPasswordRow';
import { GuestQrCard } from './GuestQrCard';
import { STATUS_POLLING } from './useMonitoredDevices';
import { WifiSwitch } from './WifiSwitch';

function GuestSwitchCard({ guest, bands }: { guest: WifiBand; bands: WifiBand[] }) {
  const { t } = useTranslation();
  const hosts = useRouterQuery(hostsQuery, { ...STATUS_POLLING, isEnabled: guest.enabled });

  function describeState(): string | undefined {
    if (isGuestUnavailable(guest, bands)) {
      return t('network.wifi.needsRadio');
    }
    if (!guest.enabled) {
      return t('network.guest.offHint');
    }
    if (!hosts.data) {
      return undefined;
    }
    const deviceCount = countBandDevices(hosts.data, guest);
    return deviceCount > 0
      ? t('network.guest.connected', { devices: t('common.deviceCount', { count: deviceCount }) })
      : t('network.guest.noGuests');
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge name="group" tone={guest.enabled ? 'success' : 'neutral'} />}
        title={t(guest.enabled ? 'network.guest.isOn' : 'network.guest.isOff')}
        subtitle={describeState()}
        control={<WifiSwitch band={guest} bands={bands} />}
      />
    </RowGroup>
  );
}

export function GuestAccessScreen({ navigation }: ScreenProps<'GuestAccess'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const guestAccess = useRouterQuery(guestAccessQuery);
  const { data: bands = [], refetch: refetchBands } = useRouterQuery(wifiQuery, STATUS_POLLING);
  const guest = bands.find(({ band }) => band === 'guest');
  const imageRef = useRef<View>(null);
  const shareImage = useAppMutation(app => shareViewImage(app, imageRef));
  const shareText = useAppMutation(({ platform }, { security, ssid, password }: GuestAccess) =>
    platform.shareSheet.shareText(
      t(security === 'open' ? 'network.guest.sharedOpenText' : 'network.guest.sharedText', {
        ssid,
        password,
      }),
    ),
  );

  return (
    <StackScreen
      title={t('network.guest.title')}
      action={
        guestAccess.data && (
          <IconButton
            icon="share"
            label={t('network.guest.shareText')}
            onPress={() => shareText.mutate(guestAccess.data)}
          />
        )
      }
      footer={
        guestAccess.data && (
          <ActionButton
            icon="qr-code-2"
            label={t('network.guest.shareImage')}
            isLoading={shareImage.isPending}
            onPress={shareImage.mutate}
          />
        )
      }
    >
      <ScrollContent onRefresh={() => Promise.all([guestAccess.refetch(), refetchBands()])}>
        {guest && <GuestSwitchCard guest={guest} bands={bands} />}
        <QueryContent query={guestAccess} rowCount={4}>
          {access => (
            <>
              <GuestQrCard access={access} imageRef={imageRef} />
              <RowGroup>
                <GuestPasswordRow access={access} />
                <ListRow
                  leading={<IconBadge name="edit" tone="neutral" />}
                  title={t(
                    access.security === 'open' ? 'network.guest.editName' : 'network.guest.edit',
                  )}
                  subtitle={isOffline ? t('common.needsConnection') : undefined}
                  hasChevron
                  isDisabled={isOffline}
                  onPress={() => navigation.navigate('GuestAccessEdit')}
                />
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
